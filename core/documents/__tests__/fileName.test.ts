import { safeFileName } from '../fileName';

test.each([
  ['Кухня Żółta', 'Кухня Żółta.pdf'],
  ['../../up', 'up.pdf'],
  ['a\\b:c*d?"e"<f>|g#h%20', 'a b c d e f g h 20.pdf'],
  ['two\r\nlines', 'two lines.pdf'],
  ['photo\u202Egpj', 'photo gpj.pdf'],
  [' ... ', 'Document.pdf'],
])('%j becomes %j', (stem, name) => {
  expect(safeFileName(stem, 'pdf')).toBe(name);
});

test('a long name fits a file system and keeps whole characters', () => {
  const name = safeFileName('🪑'.repeat(200), 'pdf');
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^(🪑)+\.pdf$/u);
});
