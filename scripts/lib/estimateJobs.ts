// Turns a file of costing jobs into the app's own records, checked by the app's own rules.
import { z } from 'zod';

import { catalogOf, derivedId, itemSchema, LIMITS, materialSchema } from '@core/records';
import { projectSchema, type Item, type Pricing } from '@core/records';

import { issueText } from './jsonFile';

/** A job that the app would not save, or would not offer a price for. */
export interface Blocked {
  blocked: string;
  message: string;
}

export interface EstimateJob {
  pricing: Pricing;
  items: Item[];
}

const fileSchema = z.object(
  {
    materials: z
      .array(materialSchema, 'List the catalog here.')
      .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'SKUs must differ.')
      .refine(
        (all) => all.every(({ currency }) => currency === all[0]?.currency),
        'A catalog has one currency.',
      ),
    jobs: z.array(z.unknown(), 'List the jobs here.'),
  },
  'Give an object with materials and jobs.',
);

const fields = z.looseObject({});
const jobSchema = z.looseObject({
  items: z.array(
    z.looseObject({
      overrides: z.record(z.string(), fields).nullish(),
      addedParts: z.array(fields).nullish(),
      hardware: z.array(z.looseObject({ materialId: z.string(), qty: z.number() })).nullish(),
    }),
  ),
});

const recordsSchema = z.object({
  ...projectSchema.shape,
  items: z
    .array(itemSchema)
    .max(LIMITS.itemsPerProject, `A project holds at most ${LIMITS.itemsPerProject} items.`),
});

const ENVELOPE = { id: derivedId('estimate', 'job'), updatedAt: '2000-01-01T00:00:00Z' };

function itemInput(item: z.infer<typeof jobSchema>['items'][number], index: number) {
  const overrides = Object.entries(item.overrides ?? {}).map(([key, row]) => ({ ...row, key }));
  const added = (item.addedParts ?? []).map((row, at) => ({
    name: 'Part',
    edges: '',
    ...row,
    key: `added-${at}`,
    added: true,
  }));
  return {
    ...item,
    ...ENVELOPE,
    id: derivedId(ENVELOPE.id, `${index}`),
    projectId: ENVELOPE.id,
    parts: [...overrides, ...added],
    hardware: (item.hardware ?? []).map((line, at) => ({ ...line, key: `added-${at}` })),
  };
}

/** A number outside its range is the job's answer. Anything else is a fault in the file. */
const isOutOfRange = (issue: z.core.$ZodIssue) =>
  issue.code === 'too_big' ||
  typeof issue.input === 'number' ||
  (issue.code === 'custom' && issue.path.at(-1) === 'drawersPerBay');

function jobOf(entry: unknown, index: number): EstimateJob | Blocked {
  const where = `Job ${index}`;
  const job = jobSchema.safeParse(entry);
  if (job.error) throw new Error(issueText(where, job.error.issues[0]!));

  const input = { ...job.data, ...ENVELOPE, name: where, items: job.data.items.map(itemInput) };
  const { data, error } = recordsSchema.safeParse(input, { reportInput: true });
  if (data) return { pricing: data, items: data.items };
  const fault = error.issues.find((issue) => !isOutOfRange(issue));
  if (fault) throw new Error(issueText(where, fault));
  return { blocked: 'out_of_range', message: issueText(where, error.issues[0]!) };
}

export function estimateJobsOf(json: unknown) {
  const { data, error } = fileSchema.safeParse(json);
  if (error) throw new Error(issueText('The file', error.issues[0]!));
  return { catalog: catalogOf(data.materials), jobs: data.jobs.map(jobOf) };
}
