import {act, renderHook} from '@testing-library/react-native';
import {useDebouncedText} from './useDebouncedText.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the previous text while typing continues', async () => {
  const {result, rerender} = await renderHook(useDebouncedText, {initialProps: ''});

  await rerender('b');
  await act(() => jest.advanceTimersByTime(200));
  await rerender('ba');
  await act(() => jest.advanceTimersByTime(200));

  expect(result.current).toBe('');
});

test('returns the text after the delay', async () => {
  const {result, rerender} = await renderHook(useDebouncedText, {initialProps: ''});

  await rerender('bar');
  await act(() => jest.advanceTimersByTime(300));

  expect(result.current).toBe('bar');
});
