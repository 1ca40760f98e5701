// A project's rates, status moves, revisions and snapshot.
import { estimateProject } from '../../costing';
import { catalog, itemOf, NOW, pricingOf } from '../../costing/__tests__/samples';
import { derivedId, photoSchema, profileSchema, snapshotSchema } from '../../records';
import {
  draftRevision,
  idAfter,
  inPlaceOf,
  newProject,
  nextStatuses,
  revisionsOf,
  revisionToEdit,
  settleStatus,
  snapshotOf,
  withCurrentRates,
  withStatus,
} from '..';

const day = (number) => `2027-02-0${number}T08:00:00.000Z`;
const profile = profileSchema.parse({
  ...{ id: derivedId('sample', 'profile'), updatedAt: NOW, name: 'Owner', businessName: '' },
  ...{ role: 'designer', currency: 'EUR', defaultMarkupPct: 30, labourRatePerHour: 3500 },
  ...{ vatPct: 23, terms: 'Half on order.' },
});
const draft = newProject(pricingOf().id, 'Kitchen', profile, NOW);
const moved = (...statuses) =>
  statuses.reduce((project, status, at) => withStatus(project, status, day(at + 1)), draft);
const sent = moved('proposal_sent');
const done = moved('proposal_sent', 'accepted', 'in_production', 'done');
const photoOf = (name, fields) => {
  const id = derivedId('sample', name);
  return photoSchema.parse({
    id,
    projectId: draft.id,
    updatedAt: NOW,
    url: `/media/${id}`,
    ...fields,
  });
};

test("a new project takes the profile's defaults", () => {
  expect(draft).toMatchObject({ status: 'draft', markupPct: 30, vatPct: 23, shareSheets: false });
});

test("only a draft in the profile's currency follows its rates", () => {
  const dearer = { ...profile, labourRatePerHour: 5000 };
  expect(withCurrentRates(draft, dearer).labourRatePerHour).toBe(5000);
  expect(withCurrentRates(draft, { ...dearer, currency: 'PLN' })).toBe(draft);
  expect(withCurrentRates(sent, dearer)).toBe(sent);
});

test.each([
  ['draft', ['cancelled']],
  ['proposal_sent', ['accepted', 'cancelled']],
  ['accepted', ['in_production', 'cancelled']],
  ['in_production', ['done', 'cancelled']],
  ['done', []],
  ['cancelled', []],
])('from %s a person can move to %j', (status, next) => {
  expect(nextStatuses(status)).toEqual(next);
});

test('moves made offline arrive together, each with its own time', () => {
  expect(settleStatus(sent, done)).toEqual({
    status: 'done',
    statusHistory: done.statusHistory,
    acceptedAt: day(2),
    doneAt: day(4),
  });
});

test('a status never goes back, and the first of done and cancelled is final', () => {
  const cancelled = moved('proposal_sent', 'cancelled');
  expect(settleStatus(done, sent).status).toBe('done');
  expect(settleStatus(done, cancelled)).toEqual({ conflict: 'This project is already done.' });
  expect(settleStatus(cancelled, done)).toEqual({ conflict: 'This project is already cancelled.' });
});

test('without Send a draft can only be cancelled', () => {
  expect(settleStatus(draft, sent).conflict).toContain('proposal is sent');
  expect(settleStatus(null, done).conflict).toContain('proposal is sent');
  expect(settleStatus(draft, moved('cancelled'))).toMatchObject({
    status: 'cancelled',
    acceptedAt: null,
  });
});

describe('a revision', () => {
  const project = { ...done, totalMinor: 6063, published: true };
  const contents = { project, items: [itemOf()], photos: [photoOf('site')] };
  const second = draftRevision(contents, day(5));

  test('is a fresh draft with its own copies of the items and photos', () => {
    expect(second.project).toMatchObject({
      ...{ status: 'draft', revision: 2, revisionOf: project.id, markupPct: 30 },
      ...{ totalMinor: 0, acceptedAt: null, doneAt: null, published: false },
    });
    for (const list of ['items', 'photos']) {
      expect(second[list][0].projectId).toBe(second.project.id);
      expect(second[list][0].id).not.toBe(contents[list][0].id);
    }
  });

  test('has the same ids on two devices', () => {
    const ids = (made) => [made.project, ...made.items, ...made.photos].map(({ id }) => id);
    expect(ids(draftRevision(contents, day(6)))).toEqual(ids(second));
  });

  test('is found from any other of its job, oldest first', () => {
    const chain = [project, second.project, draftRevision(second, day(6)).project];
    const projects = new Map(chain.map((one) => [one.id, one]));
    for (const one of chain) expect(revisionsOf(one, projects)).toEqual(chain);
  });
});

describe('a snapshot', () => {
  const items = [itemOf({ backMaterialId: 'HDF-3' })];
  const photos = [photoOf('site'), photoOf('shown', { inProposal: true })];
  const estimate = estimateProject(draft, items, catalog);
  const source = { project: draft, items, photos, profile, client: null, catalog, estimate };
  const snapshot = snapshotOf(source, '2027-001', '2027-12-25');

  test('holds the prices used, the marked photos, the terms and 14 days of validity', () => {
    expect(snapshotSchema.parse(snapshot)).toMatchObject({
      materials: [{ id: 'EGG-W1000-18', priceMinor: 4850 }, { id: 'HDF-3' }],
      photoUrls: [photos[1].url],
      terms: 'Half on order.',
      validUntil: '2028-01-08',
    });
  });

  const flood = Array(200_000).fill('x');
  const withEstimate = (fields) => ({ estimate: { ...estimate, ...fields } });
  test.each([
    ...['items', 'materials', 'photoUrls'].map((list) => [list, { [list]: flood }]),
    ...['items', 'lineAmountsMinor', 'sheets', 'problems'].map((list) => [
      `estimate.${list}`,
      withEstimate({ [list]: flood }),
    ]),
    ...['parts', 'hardware', 'boards', 'edging', 'problems'].map((list) => [
      `estimate.items.0.${list}`,
      withEstimate({ items: [{ ...estimate.items[0], [list]: flood }] }),
    ]),
  ])('with far too many %s is refused before they are read', (field, change) => {
    const { issues } = snapshotSchema.safeParse({ ...snapshot, ...change }).error;
    expect(issues.length).toBe(1);
    expect([issues[0].code, issues[0].path.join('.')]).toEqual(['too_big', field]);
  });
});

describe('an edit of an accepted project whose later revision was cancelled', () => {
  const accepted = moved('proposal_sent', 'accepted');
  const contents = { project: accepted, items: [itemOf({ widthMm: 900 })], photos: [] };
  const second = draftRevision(contents, NOW).project;
  const cancelled = withStatus({ ...second, markupPct: 5 }, 'cancelled', day(3));
  const mapOf = (...projects) => new Map(projects.map((project) => [project.id, project]));

  test('builds on the accepted one, though an open revision would take it', () => {
    expect(revisionToEdit(accepted, mapOf(accepted, cancelled))).toBe(accepted);
    expect(revisionToEdit(accepted, mapOf(accepted, second))).toBe(second);
    expect(revisionToEdit(cancelled, mapOf(accepted, cancelled))).toBe(cancelled);
  });

  test('makes the third revision, with the accepted design and markup', () => {
    const { project, items } = draftRevision(inPlaceOf(contents, cancelled), NOW);
    const projects = mapOf(accepted, cancelled, project);
    expect(project).toMatchObject({ revision: 3, revisionOf: cancelled.id, markupPct: 30 });
    expect(items).toMatchObject([
      { id: idAfter(contents.items[0].id, 2), projectId: project.id, widthMm: 900 },
    ]);
    expect(revisionsOf(accepted, projects)).toEqual([accepted, cancelled, project]);
    expect(revisionToEdit(accepted, projects)).toBe(project);
  });
});
