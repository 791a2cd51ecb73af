import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

describe('location.getCurrentPoint', () => {
  beforeEach(() => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  });

  it('resolves the coordinates of the fix', async () => {
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -36.85, longitude: 174.74 } });

    const result = await location.getCurrentPoint();

    expect(result).toEqual({ status: 'located', point: { lat: -36.85, lng: 174.74 } });
  });

  it.each([
    { canAskAgain: true, status: 'denied' },
    { canAskAgain: false, status: 'blocked' },
  ])('is $status on a refusal with canAskAgain $canAskAgain', async ({ canAskAgain, status }) => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await location.getCurrentPoint()).toEqual({ status });
  });

  it('is unavailable when location services are off', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.getCurrentPoint()).toEqual({ status: 'unavailable' });
  });

  it('is unavailable when no fix arrives within 15 seconds', async () => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const resultPromise = location.getCurrentPoint();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await resultPromise).toEqual({ status: 'unavailable' });
  });
});
