// The account's owner and their workshop's defaults, and the clients they work for.
import { z } from 'zod';
import * as f from './fields';
import { LIMITS } from './limits';

export const ROLES = ['maker', 'designer'] as const;
export const DEFAULT_MARKUP_PCT = { maker: 25, designer: 30 } as const;
export const DEFAULT_KERF_MM = 4;
export const DEFAULT_TRIM_MM = 10;

/** Its id is the account's id. */
export const profileSchema = z.object({
  ...f.syncedFields,
  authUserId: f.lineField,
  name: f.nameField('Enter your name.'),
  businessName: f.textField(LIMITS.nameLength).trim(),
  role: z.enum(ROLES, 'Choose maker or designer.'),
  currency: f.currencyField,
  defaultMarkupPct: f.markupField,
  labourRatePerHour: f.minorField.default(0),
  logoUrl: f.optional(f.mediaUrlField),
  createdAt: f.optional(f.momentField),
  address: f.optional(f.textField(1000)),
  phone: f.lineField,
  email: f.optional(f.emailField),
  taxId: f.lineField,
  vatPct: f.vatField.default(0),
  /** Units of `currency` for one unit of the catalog's; null while they are the same. */
  exchangeRate: f.optional(f.exchangeRateField),
  terms: f.noteField,
  kerfMm: f.kerfField.default(DEFAULT_KERF_MM),
  trimMm: f.trimField.default(DEFAULT_TRIM_MM),
  shareSheets: z.boolean().default(false),
});
export type Profile = z.infer<typeof profileSchema>;

export const clientSchema = z.object({
  ...f.syncedFields,
  ownerId: f.optional(f.idField),
  name: f.nameField("Enter the client's name."),
  phone: f.lineField,
  email: f.optional(f.emailField),
  notes: f.noteField,
});
export type Client = z.infer<typeof clientSchema>;
