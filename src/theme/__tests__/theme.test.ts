import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';

import { chooseScheme, PALETTES, restoreScheme, useColors } from '..';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [light, dark] = pair.map(luminance).sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.values(PALETTES))('the $scheme palette', (colors) => {
  it.each(Object.keys(colors.tint))(
    'keeps %s text at 4.5 on every ground it is used on',
    (tone) => {
      for (const ground of [colors.page, colors.card, colors.well, colors.tint[tone]]) {
        expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
      }
      expect(contrast(colors.text, colors.tint[tone])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('keeps the main action readable and inputs visible', () => {
    expect(contrast(colors.onAction, colors.action)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.border, colors.page)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.border, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

it('restores the chosen theme, and is dark when the stored one is unreadable', async () => {
  const { result } = renderHook(useColors);
  expect(result.current.scheme).toBe('dark');

  await act(() => chooseScheme('light'));
  await act(restoreScheme);
  expect(result.current.scheme).toBe('light');

  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk error'));
  await act(restoreScheme);
  expect(result.current.scheme).toBe('dark');
});
