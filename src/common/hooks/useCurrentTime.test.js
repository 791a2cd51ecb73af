import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useCurrentTime } from './useCurrentTime';

describe('useCurrentTime', () => {
  it('updates at the start of the next minute', () => {
    jest.setSystemTime(new Date('2027-02-03T17:15:40Z'));
    const { result } = renderHook(useCurrentTime);

    act(() => jest.advanceTimersByTime(20_000));

    expect(result.current).toEqual(new Date('2027-02-03T17:16:00Z'));
  });

  it('updates on return to the foreground', () => {
    const { result } = renderHook(useCurrentTime);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    jest.setSystemTime(new Date('2027-02-05T01:00:00Z'));

    act(() => emitAppState('active'));

    expect(result.current).toEqual(new Date('2027-02-05T01:00:00Z'));
  });
});
