import { act, renderHook } from '@testing-library/react-native';

import { useTask } from '../useTask';

it('runs once for a double tap', async () => {
  const work = jest.fn(async () => 'done');
  const { result } = renderHook(() => useTask(work));
  const answers = await act(() => Promise.all([result.current.run(), result.current.run()]));
  expect(answers).toEqual(['done', undefined]);
  expect(work).toHaveBeenCalledTimes(1);
});

it('shows a failure until the next try', async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error('Storage is full.'));
  const { result } = renderHook(() => useTask(work));
  await act(() => result.current.run());
  expect(result.current).toMatchObject({ busy: false, error: 'Storage is full.' });
  await act(() => result.current.run());
  expect(result.current.error).toBeNull();
});
