import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateField, Dropdown, Field, Segments } from '..';
import { createFieldGroup } from '../fieldGroup';

const OPTIONS = [
  { value: 'cabinet', label: 'Cabinet' },
  { value: 'wardrobe', label: 'Wardrobe' },
];

describe('Field', () => {
  const field = (value) => (
    <Field label="Width" keypad="whole" value={value} onChangeText={() => {}} />
  );
  const input = () => screen.getByLabelText('Width');

  it('keeps what was typed while its owner lags behind', () => {
    render(field(''));
    for (const text of ['8', '80', '800']) fireEvent.changeText(input(), text);
    for (const late of ['8', '80', '800']) {
      screen.rerender(field(late));
      expect(input()).toHaveDisplayValue('800');
    }
  });

  it('takes a value that its owner sets', () => {
    render(field(''));
    fireEvent.changeText(input(), '8');
    screen.rerender(field('600'));
    expect(input()).toHaveDisplayValue('600');
  });

  it('names a return key on a number pad, which gives iOS its Next bar', () => {
    render(field(''));
    expect(input().props).toMatchObject({ inputMode: 'numeric', returnKeyType: 'next' });
  });
});

describe('a group of fields', () => {
  const placed = (x, y, height = 48) => ({
    measureInWindow: (report) => report(x, y, 100, height),
  });
  const inputAt = (x, y, focused = false) => ({
    current: { ...placed(x, y), focus: jest.fn(), blur: jest.fn(), isFocused: () => focused },
  });

  it('moves on in reading order, and closes the keyboard after the last', async () => {
    const group = createFieldGroup();
    const [below, right, left] = [inputAt(0, 200), inputAt(120, 99), inputAt(0, 100)];
    [below, right, left].forEach(group.join);

    await group.focusAfter(left);
    expect(right.current.focus).toHaveBeenCalledTimes(1);
    await group.focusAfter(right);
    expect(below.current.focus).toHaveBeenCalledTimes(1);
    await group.focusAfter(below);
    expect(below.current.blur).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['under the keyboard', 600, [[280]]],
    ['above the top', 60, [[-72]]],
    ['in view', 200, []],
  ])('scrolls as far as a focused field %s needs', async (_where, y, scrolls) => {
    const group = createFieldGroup();
    const scrollBy = jest.fn();
    group.setViewport({ view: () => placed(0, 100, 300), scrollBy });
    group.join(inputAt(0, y, true));
    await group.revealFocused();
    expect(scrollBy.mock.calls).toEqual(scrolls);
  });
});

it('Dropdown opens, marks the chosen option and reports a new one', async () => {
  const onChange = jest.fn();
  render(<Dropdown label="Type" options={OPTIONS} value="cabinet" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Type: Cabinet'));
  expect(await screen.findByRole('radio', { name: 'Cabinet' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Wardrobe' }));
  expect(onChange.mock.calls).toEqual([['wardrobe']]);
});

it('Segments turns the native control’s index into the option’s value', () => {
  const onChange = jest.fn();
  render(<Segments label="Type" options={OPTIONS} value="cabinet" onChange={onChange} />);
  fireEvent(screen.UNSAFE_getByType('RNCSegmentedControl'), 'change', {
    nativeEvent: { selectedSegmentIndex: 1 },
  });
  expect(onChange.mock.calls).toEqual([['wardrobe']]);
});

it('DateField reports the local day that was picked', () => {
  const onChange = jest.fn();
  render(<DateField label="Valid until" value="2027-01-20" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Valid until: 20 Jan 2027'));
  const timestamp = new Date(2027, 1, 1, 0, 10).getTime();
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  expect(onChange.mock.calls).toEqual([['2027-02-01']]);
});
