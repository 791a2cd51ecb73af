const POSITION_TIMEOUT_MS = 10_000;

export class FakeLocation {
  getCurrentPoint = () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'located', point: { lat: coords.latitude, lng: coords.longitude } }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    });
}
