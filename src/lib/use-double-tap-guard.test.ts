import { act, renderHook } from '@testing-library/react-native';

import { useDoubleTapGuard } from '@/lib/use-double-tap-guard';

jest.useFakeTimers();

describe('useDoubleTapGuard', () => {
  it.each([
    [200, true],
    [300, false],
  ])('%i ms after mounting returns %s', (elapsedMs, expectedResult) => {
    const { result } = renderHook(useDoubleTapGuard);
    act(() => jest.advanceTimersByTime(elapsedMs));
    expect(result.current).toBe(expectedResult);
  });
});
