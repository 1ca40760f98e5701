// Every document's template. The app loads this file on demand, as one chunk.
export { proposalHtml } from './proposal';
export { portfolioHtml } from './portfolio';
export { partsCsv } from './partsCsv';
export { workshopHtml } from './workshop';
