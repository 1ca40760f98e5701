// Fills in what a caller left out, so that one who knows only the basic fields loses nothing.
import { projectDefaults } from '@core/projects';
import type { WritableResource } from '@core/records';
import { invalid } from '../../http/errors';
import type { WorkingSet, Write } from './workingSet';

/** A PUT replaces these. Any other field that is left out keeps its stored value. */
export const BASIC_FIELDS: Record<WritableResource, readonly string[]> = {
  profiles: ['name', 'businessName', 'role', 'currency', 'defaultMarkupPct', 'logoUrl'],
  clients: ['name', 'phone', 'email', 'notes'],
  projects: ['clientId', 'name', 'markupPct', 'published', 'description'],
  items: [
    ...['projectId', 'type', 'widthMm', 'heightMm', 'depthMm', 'qty'],
    ...['bodyMaterialId', 'frontMaterialId', 'backMaterialId'],
  ],
  'portfolio-photos': ['projectId', 'url'],
};

export function completed(set: WorkingSet, { resource, record }: Write): object {
  const stored: Record<string, unknown> | null = set.get(resource, record.id);
  const envelope = { updatedAt: record.updatedAt, deletedAt: record.deletedAt, syncedAt: null };
  if (!stored) {
    const defaults = resource === 'projects' ? defaultsOfProject(set, record) : {};
    return { ...defaults, ...record, ...envelope };
  }
  // A delete says nothing about the record's content.
  if (record.deletedAt) return { ...stored, ...envelope };

  const kept = { ...stored };
  for (const field of BASIC_FIELDS[resource]) delete kept[field];
  const changes = (field: string) => field in record && record[field] !== stored[field];
  // What was stored must not overrule, or be relabelled by, what has just been said.
  if (changes('labourHours')) delete kept.hoursFollowDesign;
  if (changes('currency')) {
    delete kept.exchangeRate;
    delete kept.labourRatePerHour;
  }
  return { ...kept, ...record, ...envelope };
}

function defaultsOfProject(set: WorkingSet, { currency }: Write['record']): object {
  const profile = set.get('profiles', set.ownerId);
  const noRates = { labourRatePerHour: 0, exchangeRate: null };
  if (!profile) {
    if (currency) return noRates;
    throw invalid("Save the profile first, or give the project's currency.", 'currency');
  }
  const isOther = currency !== undefined && currency !== profile.currency;
  return { ...projectDefaults(profile), ...(isOther && noRates) };
}
