// What a project takes from the profile: once when it is made, and its rates while it is a draft.
import { projectSchema, type Profile, type Project } from '../records';

export const projectDefaults = (profile: Profile) => ({
  markupPct: profile.defaultMarkupPct,
  currency: profile.currency,
  exchangeRate: profile.exchangeRate,
  labourRatePerHour: profile.labourRatePerHour,
  vatPct: profile.vatPct,
  shareSheets: profile.shareSheets,
  kerfMm: profile.kerfMm,
  trimMm: profile.trimMm,
});

export const newProject = (id: string, name: string, profile: Profile, now: string): Project =>
  projectSchema.parse({
    ...projectDefaults(profile),
    id,
    name,
    ownerId: profile.id,
    updatedAt: now,
    statusHistory: [{ status: 'draft', at: now }],
  });

/** A draft follows the profile's rates while their currencies agree, else keeps its own. */
export function withCurrentRates(project: Project, profile: Profile | null): Project {
  if (project.status !== 'draft' || profile?.currency !== project.currency) return project;
  const { labourRatePerHour, exchangeRate } = profile;
  if (labourRatePerHour === project.labourRatePerHour && exchangeRate === project.exchangeRate) {
    return project;
  }
  return { ...project, labourRatePerHour, exchangeRate };
}
