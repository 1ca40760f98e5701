// Reads a script's JSON input, and words what is wrong with it.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export function readJsonFile(file: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new Error(`Cannot read ${file} as JSON: ${(error as Error).message}`);
  }
}

/** Such as `Job 2, items[0].qty: Quantity must be 1–99.` */
export const issueText = (where: string, { path: field, message }: z.core.$ZodIssue) =>
  `${where}${field.length ? `, ${z.core.toDotPath(field)}` : ''}: ${message}`;

/** Prints the answers to the file named on the command line as one JSON array, or the error. */
export function printAnswers(script: string, answersTo: (file: string) => unknown[]) {
  try {
    const [file, ...others] = process.argv.slice(2);
    if (!file || others.length) throw new Error(`Usage: npm run -s ${script} -- FILE`);
    // npm runs scripts in the package's folder; a relative path is meant from where it was typed.
    console.log(JSON.stringify(answersTo(path.resolve(process.env.INIT_CWD ?? '', file))));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
