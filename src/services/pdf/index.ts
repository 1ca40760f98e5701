// Documents: their templates, loaded on demand, and the engine that turns their HTML into a PDF.
import { preloadEngine } from './engine';

export { makePdf } from './engine';

export const PDF_MIME = 'application/pdf';

export const loadTemplates = () => import('@core/documents/templates');

/** Fetches what a browser needs to make documents offline. What fails is fetched again on use. */
export async function preloadDocuments(): Promise<void> {
  await Promise.allSettled([loadTemplates(), preloadEngine()]);
}
