import {
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { catalog, sampleItem } from '@core/documents/__tests__/samples';

import { SaveDrawing } from '../SaveDrawing';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: (_view, _options, done) => done('iVBORw==') },
}));

function saveWith(savePicture) {
  const item = sampleItem({ name: 'Base 1/2' });
  render(<SaveDrawing item={item} catalog={catalog} savePicture={savePicture} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save drawing' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save to photos' }));
}

test("saves the picture on show under the item's name, and closes", async () => {
  const savePicture = jest.fn(async () => true);
  saveWith(savePicture);
  await waitForElementToBeRemoved(() => screen.queryByText('Save to photos'), { timeout: 4000 });
  expect(savePicture.mock.calls).toEqual([['Base 1 2.png', 'iVBORw==']]);
});

test('after a refusal it stays open and offers Settings', async () => {
  saveWith(async () => false);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save to photos' })).toBeTruthy();
});
