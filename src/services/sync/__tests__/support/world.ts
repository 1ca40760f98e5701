// One seeded run: three devices of one account work at random while networks, clocks and apps fail.
import { nextStatuses, revisedId, withStatus } from '@core/projects';
import { derivedId } from '@core/records';

import { ApiError, OfflineError } from '../../../api/errors';
import { StorageError } from '../../../storage/types';
import { revisionEdits } from '../../revisions';
import { injectInto, launchDevice, memoryDisk, memoryFiles } from './device';
import { itemEdit, PIXEL_PNG, projectEdit, postProposal } from './work';

const STEPS = 60;
const HOUR_MS = 3_600_000;

/** `time.ms` is the true time, which the server reads too. `tally` counts what happened. */
export async function runWorld({ server, account, seed, time, tally }) {
  let state = seed * 2654435761 + 1;
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const chance = (odds) => random() < odds;
  const pick = (list) => list[Math.floor(random() * list.length)];
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  let serial = 0;
  const newId = () => derivedId(`seed ${seed}`, String(++serial));
  let calm = false;

  const deliver = injectInto(server.app);
  const devices = [0, 1, 2].map(() => {
    const device = { online: true, skewMs: 0, files: memoryFiles(), lastEdits: new Map() };
    device.disk = memoryDisk(new Map(), () => {
      if (calm || !chance(0.01)) return null;
      count('writes cut short');
      device.killed = true;
      return pick(['nothing', 'sets']);
    });
    return device;
  });

  async function carry(device, config) {
    time.ms += 20;
    if (calm) return deliver(config);
    if (!device.online || device.killed || chance(0.02)) throw new Error('no route');
    if (chance(0.01)) return { status: 503, headers: {}, data: 'Restarting' };
    const reply = await deliver(config);
    for (const [, code] of reply.data.matchAll(/"code":"(\w+)"/g)) {
      if (config.url === '/batch') count(`refused: ${code}`);
    }
    // The maker carries on while a request is in flight.
    if (chance(0.04)) await attempt(() => editItem(device));
    if (chance(config.method === 'get' ? 0.02 : 0.15)) {
      count('lost replies');
      throw new Error('reply lost');
    }
    return reply;
  }

  async function launch(device) {
    await device.engine?.close();
    device.killed = false;
    let line = Promise.resolve();
    const running = await launchDevice(account, {
      disk: device.disk,
      files: device.files,
      deviceNow: () => time.ms + device.skewMs,
      // One request at a time, so that a seed always draws its numbers in the same order.
      adapter: (config) => (line = line.catch(() => {}).then(() => carry(device, config))),
      onChange(_view, queue) {
        for (const { record } of queue) {
          const edit = device.lastEdits.get(record.id);
          const restamped = edit?.mark === markOf(record) && record.updatedAt < edit?.stamp;
          if (restamped) edit.stamp = record.updatedAt;
        }
      },
    });
    Object.assign(device, running);
  }

  async function attempt(action) {
    try {
      await action();
    } catch (error) {
      const expected = [ApiError, OfflineError, StorageError].some((type) => error instanceof type);
      if (!expected || error.status === 500) throw error;
    }
  }

  /** Saves the edits, each with a mark of its own by which it can be found on the server. */
  async function save(device, edits, copies = []) {
    const marked = edits.map(({ resource, record }) => {
      const field = resource === 'items' ? 'name' : 'notes';
      return { resource, record: { ...record, [field]: `edit ${++serial}` } };
    });
    // The device's newest word on these records is in doubt until the save succeeds.
    for (const { record } of [...copies, ...marked]) device.lastEdits.delete(record.id);
    await device.engine.save([...copies, ...marked]);
    marked.forEach(({ resource, record }, index) => {
      const stamp = device.engine.queue.findLast((e) => e.record.id === record.id).record.updatedAt;
      const { repriced } = edits[index];
      device.lastEdits.set(record.id, { resource, record, repriced, stamp, mark: markOf(record) });
      count('edits');
    });
  }

  const some = (device, name, test = (_record) => true) =>
    pick([...device.engine.view[name].values()].filter(test));
  const isDraft = (project) => project?.status === 'draft';
  const inDraft = (device) => (item) => isDraft(device.engine.view.projects.get(item.projectId));

  async function editItem(device, fields = {}) {
    const item = some(device, 'items', inDraft(device));
    if (item) await save(device, [{ resource: 'items', record: { ...item, ...fields } }]);
  }

  async function editProject(device, test, fieldsOf, repriced = false) {
    const project = some(device, 'projects', test);
    const record = project && { ...project, ...fieldsOf(project) };
    if (record) await save(device, [{ resource: 'projects', record, repriced }]);
  }

  function addProject(device, clientId, first = []) {
    const id = newId();
    const items = [itemEdit(newId(), id), itemEdit(newId(), id)];
    return save(device, [...first, projectEdit(id, { clientId }), ...items]);
  }

  async function revise(device) {
    const { projects, itemsByProject } = device.engine.view;
    const project = some(device, 'projects', (p) => !isDraft(p) && !projects.has(revisedId(p.id)));
    const items = itemsByProject.get(project?.id ?? '');
    if (!items) return;
    const copies = revisionEdits({ project, items, photos: [] }, device.clock.now());
    await save(device, [{ resource: 'items', record: copies.at(-1).record }], copies);
  }

  async function addPhoto(device) {
    const project = some(device, 'projects');
    if (!project) return;
    const id = newId();
    await device.engine.saveImage(id, 'image/png', chance(0.8) ? PIXEL_PNG : Buffer.from('junk'));
    const record = { id: newId(), projectId: project.id, url: `/media/${id}` };
    await device.engine.save([{ resource: 'portfolio-photos', record }]);
    device.lastEdits.set(record.id, { resource: 'portfolio-photos', record, mark: record.url });
  }

  async function send(device) {
    await device.engine.sync();
    const project = some(device, 'projects', isDraft);
    if (!project || !device.engine.view.itemsByProject.has(project.id)) return;
    await postProposal(device, project.id);
    count('proposals sent');
    await device.engine.sync();
  }

  const deleted = (device) => ({ deletedAt: device.clock.now() });
  const moved = (device) => (p) => withStatus(p, pick(nextStatuses(p.status)), device.clock.now());
  const withClient = (device, id) =>
    addProject(device, id, [{ resource: 'clients', record: { id, name: 'Smith' } }]);
  const weighted = [
    [12, (d) => d.engine.sync({ pull: chance(0.8) })],
    [10, (d) => editItem(d)],
    [3, (d) => editProject(d, isDraft, () => ({ markupPct: 26 + serial }), true)],
    [2, (d) => editProject(d, undefined, () => ({}))],
    [3, (d) => editProject(d, (p) => nextStatuses(p.status).length > 0, moved(d))],
    [1, (d) => withClient(d, newId())],
    [1, (d) => addProject(d, chance(0.5) ? null : UNKNOWN_CLIENT)],
    [1, (d) => editItem(d, { id: newId() })],
    [1, (d) => editItem(d, deleted(d))],
    [1, (d) => editProject(d, isDraft, () => deleted(d))],
    [1, addPhoto],
    [2, revise],
    [4, send],
    [3, (d) => (d.online = chance(0.6))],
    [2, (d) => (d.skewMs = pick([0, 3, -3, 7, -9, 0.05]) * HOUR_MS)],
    [2, (d) => (count('restarts'), launch(d))],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  calm = true;
  for (const device of devices) await launch(device);
  await withClient(devices[0], newId());
  await addProject(devices[0], null);
  for (const device of devices) await device.engine.sync();
  calm = false;

  for (let step = 0; step < STEPS; step++) {
    time.ms += pick([0, 1, 5000, 600_000]);
    const device = pick(devices);
    await attempt(() => pick(weighted)(device));
    if (device.killed) await launch(device);
  }

  calm = true;
  for (const device of [...devices, ...devices]) await device.engine.sync();
  return devices;
}

/** The server rejects a project that names it. */
export const UNKNOWN_CLIENT = derivedId('nobody', 'client');

export const markOf = (record) => record.url ?? ('widthMm' in record ? record.name : record.notes);
