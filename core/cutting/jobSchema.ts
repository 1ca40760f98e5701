// A cutting job as a file may give it. The app builds its jobs from records that are checked already.
import { z } from 'zod';
import type { CutJob } from './job';

const LONGEST_MM = 10_000;
const size = z.number().positive().max(LONGEST_MM);
const allowance = z.number().min(0).max(LONGEST_MM);

export const cutJobSchema = z.object({
  sheet: z.object({ lengthMm: size, widthMm: size }),
  kerfMm: allowance,
  trimMm: allowance,
  parts: z.array(
    z.object({ lengthMm: size, widthMm: size, qty: z.int().min(0), rotate: z.boolean() }),
  ),
}) satisfies z.ZodType<CutJob>;
