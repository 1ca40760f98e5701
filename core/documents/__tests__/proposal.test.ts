import { formatMoney } from '../../money';
import { proposalHtml } from '../proposal';
import { proposalContent, proposalFileName } from '../proposalContent';
import { sampleSnapshot } from './samples';

const NO_IMAGES = { logo: null, photos: [] };

const htmlOf = (fields, images = NO_IMAGES) => proposalHtml(sampleSnapshot(fields), images);

/** The paragraphs, still escaped. */
const paragraphsOf = (html) =>
  [...html.matchAll(/<p [^>]*>([^<]*)<\/p>/g)].map((match) => match[1]);

/** The start of a PNG, which is as far as the template reads. */
function png(width, height) {
  const head = Buffer.from('89504e470d0a1a0a0000000d4948445200000000000000000802000000', 'hex');
  head.writeUInt32BE(width, 16);
  head.writeUInt32BE(height, 20);
  return `data:image/png;base64,${head.toString('base64')}`;
}

const KITCHEN = {
  profile: { address: '14 Mill Lane', phone: '555 0142', taxId: 'NL001', vatPct: 21 },
  project: {
    revision: 2,
    terms: 'Half on acceptance.\n\nHalf on delivery.',
    extras: [
      { label: 'Worktop', amountMinor: 64000 },
      { label: 'Discount', amountMinor: -5000 },
    ],
  },
  items: [
    { name: 'Sink unit', qty: 3 },
    { type: 'wardrobe', widthMm: 1600, heightMm: 2200, depthMm: 600 },
  ],
};

test('names both parties, the dates, each item, the extras and the terms', () => {
  const html = htmlOf(KITCHEN);
  expect(paragraphsOf(html)).toEqual(
    expect.arrayContaining([
      'Oak &amp; Iron Joinery',
      'Workshop owner\n14 Mill Lane\n555 0142\nTax ID NL001',
      'PROPOSAL 2027-001',
      'The client',
      '6 January 2027',
      '20 January 2027',
      '1. Sink unit',
      '800 × 720 × 560 mm',
      '2 doors, 1 shelf',
      'Body: White melamine 18\nFronts: Natural oak veneer 19\nBack: White HDF 3',
      '4 doors, 6 shelves, 1 hanging rail',
      '−€50.00',
      'VAT 21%',
      'Half on delivery.',
    ]),
  );
  expect(paragraphsOf(html).join('|')).toContain('REVISION|2');
  expect(html.match(/<svg/g)).toHaveLength(2);
});

test('the printed lines add up to the printed totals', () => {
  const { lines, extras, subtotals, total } = proposalContent(sampleSnapshot(KITCHEN));
  const minor = (text) => Number(text.replace('−', '-').replace(/[^\d-]/g, ''));
  const sum = (texts) => texts.reduce((all, text) => all + minor(text), 0);
  const [subtotal, vat] = subtotals.map(({ value }) => value);
  const amounts = [...lines.map((line) => line.amount), ...extras.map((extra) => extra.value)];
  expect(sum(amounts)).toBe(minor(subtotal));
  expect(sum([subtotal, vat])).toBe(minor(total.value));
});

test('holds no cost, markup, hours, sheet count or private note', () => {
  const snapshot = sampleSnapshot({
    ...KITCHEN,
    project: { markupPct: 37.5, notes: 'Pays late' },
    client: { notes: 'Haggles' },
  });
  const html = proposalHtml(snapshot, NO_IMAGES);
  const { totalMinor: _, ...costs } = snapshot.estimate.breakdown;
  for (const minor of Object.values(costs)) expect(html).not.toContain(formatMoney(minor, 'EUR'));
  expect(html).not.toMatch(/cost|markup|labour|hour|sheet|37\.5%|Pays late|Haggles/i);
});

test('leaves out what there is none of', () => {
  const text = paragraphsOf(htmlOf({ client: null, profile: { businessName: '' } })).join('|');
  expect(text).toMatch(/^Workshop owner\|PROPOSAL/);
  expect(text).not.toMatch(/PREPARED FOR|VAT|Subtotal|Terms|Photos|null|undefined/);
});

test('describes the rows as the maker changed them', () => {
  const parts = [
    { key: 'door', materialId: 'WHITE' },
    { key: 'shelf', qty: 3 },
  ];
  const [line] = proposalContent(sampleSnapshot({ items: [{ parts }] })).lines;
  expect(line.features).toBe('2 doors, 3 shelves');
  expect(line.materials).toContain('Fronts: White melamine 18');
});

test.each([
  ['PLN', /^PLN\s[\d,]+\.\d\d$/],
  ['JPY', /^¥[\d,]+$/],
  ['KWD', /^KWD\s[\d,]+\.\d{3}$/],
])('writes %s with its own decimals', (currency, pattern) => {
  const snapshot = sampleSnapshot({ profile: { currency, exchangeRate: 4 } });
  expect(proposalContent(snapshot).total.value).toMatch(pattern);
});

test('typed text stays text in the page, its title and its footer', () => {
  const typed = '"></style></title></head><b>Smith & Sons</b>';
  const tagsOf = (html) => html.replace(/"[^"]*"/g, '').match(/<\/?\w+/g);
  const withText = (name) =>
    htmlOf({
      profile: { businessName: name, address: name, terms: name },
      client: { name },
      project: { name, extras: [{ label: name, amountMinor: 1 }] },
      items: [{ name }],
    });
  expect(tagsOf(withText(typed))).toEqual(tagsOf(withText('Plain')));
  expect(withText(typed).match(/<\/style>|<\/head>/g)).toEqual(['</style>', '</head>']);
  expect(withText(typed)).toContain('&lt;b>Smith &amp; Sons&lt;/b>');
});

test('sets photos of either orientation at one height, uncropped', () => {
  const html = htmlOf({}, { logo: null, photos: [png(1600, 1200), png(1200, 1600)] });
  const [wide, tall] = [...html.matchAll(/width:([\d.]+)pt;height:([\d.]+)pt;object-fit/g)];
  expect(wide[2]).toBe(tall[2]);
  expect(wide[1] / wide[2]).toBeCloseTo(4 / 3);
  expect(tall[1] / tall[2]).toBeCloseTo(3 / 4);
});

test('the file is named after the number and the project', () => {
  const snapshot = sampleSnapshot({ project: { name: 'Kuchnia 2/3: Łódź' } });
  expect(proposalFileName(snapshot)).toBe('Proposal 2027-001 Kuchnia 2 3 Łódź.pdf');
});
