// Freezes what a proposal shows and what it was priced from.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { materialIdsOf } from '../detailing/materials';
import type { Catalog, Client, Profile, ProjectEstimate, Snapshot } from '../records';
import type { ProjectContents } from './revisions';

export const DEFAULT_VALID_DAYS = 14;

interface Source extends ProjectContents {
  profile: Profile;
  client: Client | null;
  catalog: Catalog;
  estimate: ProjectEstimate;
}

/** `project` carries the rates that `estimate` used. `issuedOn` is the maker's local date. */
export function snapshotOf(source: Source, number: string, issuedOn: string): Snapshot {
  const { project, items, photos, profile, client, catalog, estimate } = source;
  const { name, businessName, logoUrl, address, phone, email, taxId } = profile;
  const usualEnd = lightFormat(addDays(parseISO(issuedOn), DEFAULT_VALID_DAYS), 'yyyy-MM-dd');
  return {
    version: 1,
    number,
    issuedOn,
    validUntil: project.validUntil ?? usualEnd,
    terms: project.terms ?? profile.terms,
    maker: { name, businessName, logoUrl, address, phone, email, taxId },
    client: client && { name: client.name, phone: client.phone, email: client.email },
    project,
    items: [...items],
    materials: [...new Set(items.flatMap(materialIdsOf))].flatMap((id) => catalog.get(id) ?? []),
    photoUrls: photos.filter((photo) => photo.inProposal).map((photo) => photo.url),
    estimate,
  };
}
