// Reads a JSON file of cutting jobs, and says which job and field is wrong if one is.
import type { CutJob } from '@core/cutting';
import { cutJobSchema } from '@core/cutting/jobSchema';

import { issueText, readJsonFile } from './jsonFile';

export function readCutJobs(file: string): CutJob[] {
  const json = readJsonFile(file);
  if (!Array.isArray(json)) throw new Error(`${file} must hold an array of jobs.`);
  return json.map((entry, index) => {
    const { data, error } = cutJobSchema.safeParse(entry);
    if (data) return data;
    throw new Error(issueText(`Job ${index}`, error.issues[0]!));
  });
}
