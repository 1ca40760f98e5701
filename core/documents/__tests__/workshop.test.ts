import { workshopHtml } from '../workshop';
import { workshopFileName, workshopJobOf } from '../workshopJob';
import { layoutsOf, sampleSource } from './workshopSamples';

const htmlOf = (job) => workshopHtml(job, layoutsOf(job.cutList), new Date(2027, 0, 6));
/** The body's paragraphs and labels, with a bar between them. */
const textOf = (job) =>
  htmlOf(job)
    .replace(/^[^]*<\/head>/, '')
    .replace(/(<[^>]*>)+/g, '|');
const projectText = (...items) => textOf(workshopJobOf(sampleSource(items)));

test('a row gives mark, quantity, cut and finished size, thickness, edges and edging', () => {
  const text = projectText({ name: 'Base', qty: 3 }, { name: 'Wall', depthMm: 320 });
  expect(text).toContain('|A6|Door|Base|6|712 × 392|716 × 396|19|L1 L2 W1 W2|Oak ABS 2|');
  expect(text).toContain('|B1|Side|Wall|2|720 × 319|720 × 320|18|L1|White ABS 1|');
});

test('hardware is counted for the whole quantity, and what is unchosen says so', () => {
  expect(projectText({ qty: 3 })).toContain('|12 hinges|Soft-close hinge|6 handles|Not chosen|');
});

test('warns about construction and says nothing of money', () => {
  const source = sampleSource([{ widthMm: 1000 }], { labourRatePerHour: 0, currency: 'PLN' });
  const text = textOf(workshopJobOf(source));
  expect(text).toContain('Check: Shelf is 964 mm long and may sag.');
  expect(text).not.toMatch(/€|EUR|PLN|price|cost|markup|labour|\brate\b|48\.50/i);
});

test('identical sheets are drawn once, with their count, yield and legend', () => {
  const text = projectText({ type: 'custom', widthMm: 2004, heightMm: 2004, qty: 3 });
  expect(text).toContain('|White HDF 3|3 sheets of 2800 × 2070 · yield 69% · kerf 4 · trim 10|');
  expect(text).toContain(
    '|Sheets 1–3: cut 3|Yield 69% · offcut 776 × 2050|A4|Back|2000 × 2000|×1|',
  );
});

test('names the parts that no layout holds', () => {
  expect(projectText({ type: 'custom', widthMm: 3000 })).toContain(
    'Too large for a sheet and not drawn: A2, A3. Includes 2 sheets for them.',
  );
});

test("one item keeps the project's marks, and its sheets hold its rows and no others", () => {
  const source = sampleSource([
    { name: 'Sink', bodyMaterialId: 'OAK' },
    { name: 'Base', qty: 2 },
  ]);
  const job = workshopJobOf(source, source.items[1].id);
  const drawn = {};
  for (const { count, pieces } of Object.values(layoutsOf(job.cutList)).flatMap((l) => l.groups)) {
    for (const { row } of pieces) drawn[row.mark] = (drawn[row.mark] ?? 0) + count;
  }
  expect(drawn).toEqual({ B1: 4, B2: 2, B3: 2, B4: 2, B5: 2, B6: 4 });
  expect(job.cutList.map((cuts) => cuts.material.id)).toEqual(['WHITE', 'HDF', 'OAK']);
  expect(textOf(job)).toContain('|Base|Item B of Kitchen|');
  expect(textOf(job)).not.toMatch(/Sink|\|A\d/);
  expect(workshopFileName(job, 'pdf')).toBe('Parts B Base - Kitchen.pdf');
});

test('a later revision is named in the file name', () => {
  const job = workshopJobOf(sampleSource([{}], { name: 'Kuchnia 1/2', revision: 2 }));
  expect(workshopFileName(job, 'csv')).toBe('Parts rev 2 Kuchnia 1 2.csv');
});

test('names stay text', () => {
  const name = '<b>Tall</b>';
  const html = htmlOf(workshopJobOf(sampleSource([{ name, parts: [{ key: 'side', name }] }])));
  expect(html).toContain('&lt;b>Tall&lt;/b>');
  expect(html).not.toContain('<b>');
});

test('refuses a list that is empty or would lack a row', () => {
  expect(() => workshopJobOf(sampleSource([]))).toThrow('There are no parts to export.');
  expect(() => workshopJobOf(sampleSource([{ name: 'Base', frontMaterialId: 'GONE' }]))).toThrow(
    'Base: the board of Door is not in the catalog.',
  );
});
