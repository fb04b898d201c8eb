import { useJustShifted } from '@partiu/app/src/components/floor/useJustShifted';
import { act, renderHook } from '@testing-library/react-native';

jest.useFakeTimers();

const rows = (ids) => [...ids].map((id) => ({ id }));

test.each([
  ['one arrives above', 'ab', 'cab', true],
  ['the first is answered', 'ab', 'b', true],
  ['one arrives below', 'ab', 'abc', false],
  ['the last is answered', 'ab', 'a', false],
  ['the list loads', '', 'ab', false],
])('requests ignore taps only just after moving: %s', (_, before, after, moved) => {
  const { result, rerender } = renderHook(useJustShifted, { initialProps: rows(before) });
  rerender(rows(after));
  expect(result.current).toBe(moved);
  act(() => jest.runAllTimers());
  expect(result.current).toBe(false);
});
