import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { guardScreen } from '../CrashGuard';

it('contains a crash to its screen, which can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('bad record');
    return <Text>Parts</Text>;
  }
  render(
    <>
      {guardScreen({ children: <Text>Workshop</Text> })}
      {guardScreen({ children: <Fragile /> })}
    </>,
  );
  expect(screen.getByText('Workshop')).toBeOnTheScreen();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Parts')).toBeOnTheScreen();
});
