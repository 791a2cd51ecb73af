import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

const renderDebouncedValue = (initialProps) =>
  renderHook((value) => useDebouncedValue(value, 250), { initialProps });

describe('useDebouncedValue', () => {
  it('returns a new value after delayMs', () => {
    const { result, rerender } = renderDebouncedValue('P');

    rerender('Pon');
    act(() => jest.advanceTimersByTime(250));

    expect(result.current).toBe('Pon');
  });

  it('restarts the delay on each change', () => {
    const { result, rerender } = renderDebouncedValue('P');

    rerender('Po');
    act(() => jest.advanceTimersByTime(200));
    rerender('Pon');
    act(() => jest.advanceTimersByTime(200));

    expect(result.current).toBe('P');
  });
});
