import { splitWords } from './search-keys.js';

/** `isoCode` is the ISO 3166-2 subdivision, and `geoNamesCode` is GeoNames' admin1 code. */
export const REGIONS = [
  { name: 'Northland', isoCode: 'NTL', geoNamesCode: 'F6' },
  { name: 'Auckland', isoCode: 'AUK', geoNamesCode: 'E7' },
  { name: 'Waikato', isoCode: 'WKO', geoNamesCode: 'G1' },
  { name: 'Bay of Plenty', isoCode: 'BOP', geoNamesCode: 'E8' },
  { name: 'Gisborne', isoCode: 'GIS', geoNamesCode: 'F1' },
  { name: 'Hawke’s Bay', isoCode: 'HKB', geoNamesCode: 'F2' },
  { name: 'Taranaki', isoCode: 'TKI', geoNamesCode: 'F9' },
  { name: 'Manawatū-Whanganui', isoCode: 'MWT', geoNamesCode: 'F3' },
  { name: 'Wellington', isoCode: 'WGN', geoNamesCode: 'G2' },
  { name: 'Tasman', isoCode: 'TAS', geoNamesCode: 'TAS' },
  { name: 'Nelson', isoCode: 'NSN', geoNamesCode: 'F5' },
  { name: 'Marlborough', isoCode: 'MBH', geoNamesCode: 'F4' },
  { name: 'West Coast', isoCode: 'WTC', geoNamesCode: 'G3' },
  { name: 'Canterbury', isoCode: 'CAN', geoNamesCode: 'E9' },
  { name: 'Otago', isoCode: 'OTA', geoNamesCode: 'F7' },
  { name: 'Southland', isoCode: 'STL', geoNamesCode: 'F8' },
  { name: 'Chatham Islands', isoCode: 'CIT', geoNamesCode: '10' },
];

const getRegionKey = (name) =>
  splitWords(name)
    .filter((word) => word !== 'region')
    .join('');

export const findRegionName = (text) =>
  REGIONS.find(({ name }) => getRegionKey(name) === getRegionKey(text))?.name;
