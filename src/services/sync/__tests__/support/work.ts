// What a maker does on a device: makes records and sends a proposal.
import { estimateProject } from '@core/costing';
import { snapshotOf } from '@core/projects';
import { catalogOf, type Material, type Profile } from '@core/records';

import { postForm } from '../../../api/multipart.web';
import type { Edit } from '../../types';
import type { Device } from './device';

const BOARD: Material = {
  id: 'EGG-W1000-18',
  category: 'board',
  name: 'White melamine 18',
  thicknessMm: 18,
  sheetWidthMm: 2800,
  sheetLengthMm: 2070,
  unit: 'sheet',
  priceMinor: 4850,
  currency: 'EUR',
  inStock: 12,
  updatedAt: '2027-01-01T08:00:00.000Z',
};
const catalog = catalogOf([BOARD]);
const profile = { name: 'Anna', businessName: 'Joinery', terms: null } as Profile;

export const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const projectEdit = (id: string, fields = {}) =>
  ({
    resource: 'projects',
    record: {
      id,
      name: 'Kitchen',
      markupPct: 25,
      currency: 'EUR',
      labourRatePerHour: 0,
      ...fields,
    },
  }) as Edit;

export const itemEdit = (id: string, projectId: string, fields = {}) =>
  ({
    resource: 'items',
    record: {
      id,
      projectId,
      type: 'cabinet',
      widthMm: 800,
      heightMm: 720,
      depthMm: 560,
      qty: 1,
      bodyMaterialId: BOARD.id,
      ...fields,
    },
  }) as Edit;

/** The device must be in step with the server. */
export async function postProposal({ engine, client }: Device, projectId: string) {
  const { number } = (await client.post(`/projects/${projectId}/proposal-number`)).data;
  const project = engine.view.projects.get(projectId)!;
  const items = engine.view.itemsByProject.get(projectId)!;
  const estimate = estimateProject(project, items, catalog);
  const source = { project, items, photos: [], profile, client: null, catalog, estimate };
  const snapshot = snapshotOf(source, number, '2027-01-06');
  const proposal = JSON.stringify({ projectId, number, validUntil: snapshot.validUntil, snapshot });
  const pdf = {
    field: 'pdf',
    name: 'a.pdf',
    mime: 'application/pdf',
    bytes: Buffer.from('%PDF-1'),
  };
  await postForm(client, '/proposals', { proposal }, pdf);
}

export async function sendProposal(device: Device, projectId: string) {
  await device.engine.sync();
  await postProposal(device, projectId);
  await device.engine.sync();
}
