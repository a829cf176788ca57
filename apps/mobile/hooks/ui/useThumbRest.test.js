import { act, renderHook } from '@testing-library/react-native';
import { useHeldRows, useThumbRest } from './useThumbRest';

jest.useFakeTimers();

function useList(rows) {
  const thumb = useThumbRest();
  return { ...thumb, shown: useHeldRows(rows, thumb.isResting, ([id]) => id) };
}

test('rows show their news but keep their places until the finger has left', () => {
  const { result, rerender } = renderHook(useList, { initialProps: ['a1', 'b1', 'c1'] });
  act(() => result.current.touch.onTouchStart());
  rerender(['d1', 'c2', 'a1']);
  expect(result.current.shown).toEqual(['a1', 'b1', 'c2']);

  act(() => {
    result.current.touch.onTouchCancel();
    result.current.drag.onScrollBeginDrag();
    jest.advanceTimersByTime(5000);
  });
  expect(result.current.shown).toEqual(['a1', 'b1', 'c2']);

  act(() => {
    result.current.drag.onScrollEndDrag();
    jest.advanceTimersByTime(1000);
  });
  expect(result.current.shown).toEqual(['d1', 'c2', 'a1']);
});
