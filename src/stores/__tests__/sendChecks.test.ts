import { sampleSnapshot } from '@core/documents/__tests__/samples';

import { obstacleTo, questionBefore } from '../sendChecks';

// An empty carcass needs no hardware, so the sample catalog prices all of it.
const PRICED = { type: 'custom' };
const snapshotWith = (item, project = {}) => sampleSnapshot({ items: [item], project });

test('a priced proposal at the shown total goes out without a question', () => {
  const snapshot = snapshotWith(PRICED);
  expect(obstacleTo(snapshot)).toBeNull();
  expect(questionBefore(snapshot, snapshot.estimate.grossMinor)).toBeNull();
});

test('no items, a missing price and a past validity date each stop it', () => {
  expect(obstacleTo(sampleSnapshot({ items: [] }))).toMatch(/Add an item/);
  expect(obstacleTo(snapshotWith({ ...PRICED, bodyMaterialId: 'GONE' }))).toMatch(/GONE/);
  expect(obstacleTo(snapshotWith(PRICED, { validUntil: '2027-01-05' }))).toMatch(/has passed/);
  expect(obstacleTo(snapshotWith(PRICED, { validUntil: '2027-01-06' }))).toBeNull();
});

test('what is not priced is listed', () => {
  const snapshot = snapshotWith({ ...PRICED, bodyEdgingId: null }, { labourRatePerHour: 0 });
  const { title, message } = questionBefore(snapshot, snapshot.estimate.grossMinor);
  expect(title).toBe('Send without these?');
  expect(message).toMatch(/labour rate[^]*No edging/);
});

test('a moved total shares the dialog with that list', () => {
  const { title, message } = questionBefore(snapshotWith({ ...PRICED, backMaterialId: null }), 100);
  expect(title).toBe('The total has changed');
  expect(message).toMatch(/^It was €1\.00\.[^]*No back/);
});
