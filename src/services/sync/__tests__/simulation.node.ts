// Three devices on the real sync code and the real server always converge, and every edit ends up
// stored, beaten by a later one, or parked. SEEDS sets how many runs, FIRST_SEED where they start.
import { revisedId } from '@core/projects';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestServer } from '../../../../server/__tests__/support/testServer';
import { markOf, runWorld, UNKNOWN_CLIENT } from './support/world';

const SEEDS = Number(process.env.SEEDS ?? 8);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const VIEW_NAMES = {
  clients: 'clients',
  projects: 'projects',
  items: 'items',
  'portfolio-photos': 'photos',
  proposals: 'proposals',
};

async function serverRecords(account) {
  const lists = {};
  for (const resource of Object.keys(VIEW_NAMES)) {
    const { body } = await account.get(`/${resource}`);
    lists[resource] = new Map(body.map((record) => [record.id, record]));
  }
  return lists;
}

function fateOf(edit, device, stored) {
  const { resource, record, repriced, stamp, mark } = edit;
  // An edit that met a sent project lives on under its id in a later revision.
  const ids = [record.id];
  while (ids.length < 6) ids.push(revisedId(ids.at(-1)));
  const versions = ids.flatMap((id) => stored[resource].get(id) ?? []);

  const carriesIt = (version) =>
    repriced ? version.markupPct === record.markupPct : markOf(version) === mark;
  if (versions.some(carriesIt)) return 'stored';
  if (device.engine.queue.some((entry) => ids.includes(entry.record.id))) return 'parked';
  // Later prices can land on a version with this mark, but a millisecond later is the edit's own echo.
  const leadMs = (version) => Date.parse(version.updatedAt) - Date.parse(stamp);
  if (versions.some((v) => leadMs(v) >= (markOf(v) === mark ? 2 : 0))) return 'beaten';
  return 'lost';
}

/** Only a real conflict or a really bad record may be left for a person. */
function isRightlyParked(entry, queue, stored) {
  const { resource, record, refusal } = entry;
  const waitsFor = (id) => queue.some((other) => other.record.id === id);
  switch (refusal?.code) {
    case 'status_conflict':
      return true;
    case 'project_deleted':
      return stored.projects.has(record.projectId);
    case 'not_draft':
      return resource === 'projects' && Boolean(record.deletedAt);
    case 'not_found':
      return (
        record.clientId === UNKNOWN_CLIENT ||
        [record.projectId, record.revisionOf, record.url?.split('/')[2]].some(waitsFor)
      );
    default:
      return resource === 'media' && Boolean(refusal);
  }
}

async function checkOutcome(devices, stored, tally) {
  for (const device of devices) {
    const { queue } = device.engine;
    for (const entry of queue) {
      assert.ok(isRightlyParked(entry, queue, stored), `Left over: ${JSON.stringify(entry)}`);
    }
    for (const edit of device.lastEdits.values()) {
      const fate = fateOf(edit, device, stored);
      assert.notEqual(fate, 'lost', `Lost: ${JSON.stringify(edit)}`);
      tally[fate] = (tally[fate] ?? 0) + 1;
    }

    for (const { position } of queue) await device.engine.discard(position);
    assert.deepEqual(device.engine.queue, []);
    for (const [resource, name] of Object.entries(VIEW_NAMES)) {
      const live = [...stored[resource]].filter(([, record]) => !record.deletedAt);
      assert.deepEqual(new Map(device.engine.view[name]), new Map(live));
    }
  }

  for (const { snapshot } of stored.proposals.values()) {
    for (const { id, updatedAt } of snapshot.items) {
      assert.equal(stored.items.get(id).updatedAt, updatedAt, 'A sent item was changed.');
    }
  }
}

test(`three devices converge and lose nothing, over ${SEEDS} seeds`, async (t) => {
  const time = { ms: Date.parse('2027-01-06T08:00:00Z') };
  const server = await startTestServer({ now: () => time.ms });
  t.after(() => server.close());
  const tally = {};
  const failures = [];

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
    time.ms += 24 * 3_600_000;
    const account = await server.signIn();
    try {
      const devices = await runWorld({ server, account, seed, time, tally });
      await checkOutcome(devices, await serverRecords(account), tally);
    } catch (error) {
      failures.push(`Seed ${seed}: ${error.stack}`);
    }
  }

  t.diagnostic(JSON.stringify(tally));
  assert.ok(failures.length === 0, failures.join('\n'));
  const dangers = ['lost replies', 'restarts', 'refused: clock_ahead', 'refused: not_draft'];
  for (const name of SEEDS >= 8 ? [...dangers, 'parked', 'beaten'] : []) {
    assert.ok(tally[name] > 0, `No run met: ${name}`);
  }
});
