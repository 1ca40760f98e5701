import { execFileSync } from 'node:child_process';

import { canSet } from '../glyphs';

// fontkit ships only as an ES module, which Node loads and Jest does not.
function codePointsOf(file) {
  const script = `import { openSync } from 'fontkit';
    const font = openSync(process.argv[1]);
    console.log(JSON.stringify(font.characterSet.filter((code) => font.hasGlyphForCodePoint(code))));`;
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', script, file]);
  return new Set(JSON.parse(output));
}

test.each([
  ['display', 'playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'],
  ['body', 'source-sans-3/400Regular/SourceSans3_400Regular.ttf'],
  ['body', 'source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf'],
])('whatever %s claims to set is in %s', (family, file) => {
  const present = codePointsOf(require.resolve(`@expo-google-fonts/${file}`));
  const missing = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(
    (character) => canSet(character, family) && !present.has(character.charCodeAt(0)),
  );
  expect(missing).toEqual(['\n']);
});

test('both typefaces set Polish and Cyrillic', () => {
  const text = 'Zażółć gęślą jaźń, «Ґрунт і шафа» № 2 − €5';
  expect([canSet(text, 'display'), canSet(text, 'body')]).toEqual([true, true]);
});

test('only the text face sets Greek and the rarer currency signs, and neither sets Japanese', () => {
  expect([canSet('Ελλάδα ₴ ₽', 'display'), canSet('Ελλάδα ₴ ₽', 'body')]).toEqual([false, true]);
  expect(['家具', '₪', '🪑'].map((text) => canSet(text, 'body'))).toEqual([false, false, false]);
});
