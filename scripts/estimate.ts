// `npm run -s estimate -- FILE` details and prices each job in a JSON file, as the app would, and
// prints one JSON array of answers. docs/rules.md describes both formats.
import { estimateAnswers } from './lib/estimateAnswers';
import { printAnswers, readJsonFile } from './lib/jsonFile';

printAnswers('estimate', (file) => estimateAnswers(readJsonFile(file)));
