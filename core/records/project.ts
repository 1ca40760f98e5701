// A job for one client, and its photos.
import { z } from 'zod';
import * as f from './fields';
import { LIMITS } from './limits';
import { DEFAULT_KERF_MM, DEFAULT_TRIM_MM } from './profile';

export const PROJECT_STATUSES = [
  'draft',
  'proposal_sent',
  'accepted',
  'in_production',
  'done',
  'cancelled',
] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

/** A free line that takes no markup. A discount is negative. */
export const extraSchema = z.object({
  label: f.nameField('Say what this line is for.'),
  amountMinor: f.signedMinorField,
});
export type Extra = z.infer<typeof extraSchema>;

export const projectSchema = z.object({
  ...f.syncedFields,
  ownerId: f.optional(f.idField),
  clientId: f.optional(f.idField),
  name: f.nameField('Enter a project name.'),
  status: z.enum(PROJECT_STATUSES).default('draft'),
  markupPct: f.markupField,
  /** Binding from Send on, without VAT. A draft's total is derived, never read from here. */
  totalMinor: f.minorField.default(0),
  acceptedAt: f.optional(f.momentField),
  doneAt: f.optional(f.momentField),
  published: z.boolean().default(false),
  description: f.noteField,
  notes: f.noteField,
  currency: f.currencyField,
  exchangeRate: f.optional(f.exchangeRateField),
  labourRatePerHour: f.minorField,
  vatPct: f.vatField.default(0),
  extras: z
    .array(extraSchema)
    .max(LIMITS.extrasPerProject, `A project holds at most ${LIMITS.extrasPerProject} extras.`)
    .default([]),
  shareSheets: z.boolean().default(false),
  kerfMm: f.kerfField.default(DEFAULT_KERF_MM),
  trimMm: f.trimField.default(DEFAULT_TRIM_MM),
  revision: f.wholeField('Revision', 1, 10_000).default(1),
  /** The project this one was cloned from. */
  revisionOf: f.optional(f.idField),
  statusHistory: z
    .array(z.object({ status: z.enum(PROJECT_STATUSES), at: f.momentField }))
    .max(PROJECT_STATUSES.length)
    .default([]),
  /** For the proposal not yet sent; null means the profile's terms and the default validity. */
  terms: f.noteField,
  validUntil: f.optional(f.dayField),
});
export type Project = z.infer<typeof projectSchema>;

/** The fields that set a price. They are frozen once a project is no longer a draft. */
export const PRICED_FIELDS = [
  'markupPct',
  'currency',
  'exchangeRate',
  'labourRatePerHour',
  'vatPct',
  'extras',
  'shareSheets',
  'kerfMm',
  'trimMm',
] as const;
export type Pricing = Pick<Project, (typeof PRICED_FIELDS)[number]>;

export const photoSchema = z.object({
  ...f.syncedFields,
  projectId: f.idField,
  url: f.mediaUrlField,
  sortOrder: f.wholeField('Sort order', 0, 1_000_000).default(0),
  inProposal: z.boolean().default(false),
  inPortfolio: z.boolean().default(false),
});
export type PortfolioPhoto = z.infer<typeof photoSchema>;
