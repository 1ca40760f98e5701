import { parse } from 'csv-parse/sync';

import { partsCsv } from '../partsCsv';
import { workshopJobOf } from '../workshopJob';
import { sampleSource } from './workshopSamples';

const csvOf = (...items) => partsCsv(workshopJobOf(sampleSource(items)));
const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

test('lists every row with its finished and cut size, times the quantity', () => {
  const csv = csvOf({ name: 'Base', qty: 3, frontMaterialId: 'GRAINED', bodyEdgingId: 'EDGE-08' });
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFMark,Item,Part,Material,SKU,Thickness mm,Qty,Finished length mm,Finished width mm,Cut length mm,Cut width mm,Grain,Edged sides,Edging,Edging mm,Note',
    'A1,Base,Side,White melamine 18,WHITE,18,6,720,560,720,559.2,,L1,White ABS 0.8,0.8,',
    'A2,Base,Top,White melamine 18,WHITE,18,3,764,560,764,559.2,,L1,White ABS 0.8,0.8,',
    'A3,Base,Bottom,White melamine 18,WHITE,18,3,764,560,764,559.2,,L1,White ABS 0.8,0.8,',
    'A4,Base,Shelf,White melamine 18,WHITE,18,3,764,540,764,539.2,,L1,White ABS 0.8,0.8,',
    'A5,Base,Back,White HDF 3,HDF,3,3,716,796,716,796,,,,,',
    'A6,Base,Door,Dąb sękaty 19,GRAINED,19,6,716,396,712,392,Along length,L1 L2 W1 W2,Oak ABS 2,2,',
    '',
  ]);
});

test.each(['Side, left', 'Bok "lewy"; górny', 'Боковина левая'])('%s stays one cell', (name) => {
  const [side] = rowsOf(csvOf({ parts: [{ key: 'side', name }] }));
  expect(side).toMatchObject({ Part: name, Material: 'White melamine 18' });
});

test.each(['=1+1', '+48 door', '-2 shelf', '@home'])('%s is not a formula', (name) => {
  expect(rowsOf(csvOf({ name }))[0].Item).toBe(`'${name}`);
});

test('says when a part fits no sheet or has no edging', () => {
  const rows = rowsOf(csvOf({ type: 'custom', widthMm: 3000, bodyEdgingId: null }));
  expect(rows.find((row) => row.Part === 'Top')).toMatchObject({
    'Cut length mm': '2964',
    'Cut width mm': '560',
    Edging: 'Not chosen',
    Note: 'Fits no sheet',
  });
});
