// Makes the workshop's PDF and CSV on the device and hands them to the share sheet.
import { loadTemplates, makePdf, PDF_MIME } from '@/services/pdf';
import { shareFile } from '@/services/sharing';
import { workshopFileName, workshopJobOf, type WorkshopSource } from '@core/documents/workshopJob';

import { layoutsFor } from './layouts';

export async function shareWorkshopPdf(source: WorkshopSource, itemId?: string): Promise<void> {
  const job = workshopJobOf(source, itemId);
  const [{ workshopHtml }, layouts] = await Promise.all([loadTemplates(), layoutsFor(job.cutList)]);
  const bytes = await makePdf(workshopHtml(job, layouts, new Date()));
  await shareFile({ name: workshopFileName(job, 'pdf'), mime: PDF_MIME, bytes });
}

export async function sharePartsCsv(source: WorkshopSource, itemId?: string): Promise<void> {
  const job = workshopJobOf(source, itemId);
  const { partsCsv } = await loadTemplates();
  const bytes = new TextEncoder().encode(partsCsv(job));
  await shareFile({ name: workshopFileName(job, 'csv'), mime: 'text/csv', bytes });
}
