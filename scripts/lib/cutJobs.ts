// Reads a JSON file of cutting jobs, and says which job and field is wrong if one is.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import type { CutJob } from '@core/cutting';
import { cutJobSchema } from '@core/cutting/jobSchema';

export function readCutJobs(file: string): CutJob[] {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new Error(`Cannot read ${file} as JSON: ${(error as Error).message}`);
  }
  if (!Array.isArray(json)) throw new Error(`${file} must hold an array of jobs.`);
  return json.map((entry, index) => {
    const { data, error } = cutJobSchema.safeParse(entry);
    if (data) return data;
    const { path, message } = error.issues[0]!;
    throw new Error(`Job ${index}${path.length ? `, ${z.core.toDotPath(path)}` : ''}: ${message}`);
  });
}
