const SERVICE_AREAS = [
  { name: 'Mainland', south: -47.5, north: -34, west: 166, east: 179 },
  { name: 'Chatham Islands', south: -44.6, north: -43.4, west: -177.2, east: -175.7 },
];

export const isInNewZealand = ({ lat, lng }) =>
  SERVICE_AREAS.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
