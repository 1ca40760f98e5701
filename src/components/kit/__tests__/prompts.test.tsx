import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ask } from '@/stores/prompts';

import { BottomSheet, PromptHost } from '..';

const question = (title) => ({ title, message: 'Sure?', confirm: 'Yes' });

it('asks questions one at a time and gives each its own answer', async () => {
  render(<PromptHost />);
  let answers;
  act(() => {
    answers = Promise.all([ask(question('First')), ask(question('Second'))]);
  });
  expect(screen.queryByText('Second')).toBeNull();
  fireEvent.press(screen.getByText('Yes'));
  expect(screen.getByText('Second')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Cancel'));
  expect(await answers).toEqual([true, false]);
});

it('asks from inside an open sheet, where iOS can present it and a screen reader reach it', () => {
  const app = (open) => (
    <>
      <BottomSheet open={open} title="Sheet" onClose={() => {}} />
      <PromptHost />
    </>
  );
  render(app(false));
  screen.rerender(app(true));
  act(() => void ask(question('Remove?')));
  const [sheet] = screen.UNSAFE_getAllByType(Modal);
  expect(screen.getAllByText('Remove?')).toHaveLength(1);
  expect(within(sheet).getByText('Remove?')).toBeOnTheScreen();
});
