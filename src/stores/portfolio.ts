// Shares projects as one PDF of their names, descriptions and portfolio photos.
import { OfflineError } from '@/services/api';
import { loadTemplates, makePdf, PDF_MIME } from '@/services/pdf';
import { shareFile } from '@/services/sharing';
import { safeFileName } from '@core/documents/fileName';
import type { Project } from '@core/records';

import { imageDataUri } from './images';
import { useRecords } from './records';

/** About 20 MB of PDF, which is as much as mail carries. */
const MOST_PHOTOS = 60;

type Shown = Pick<Project, 'id' | 'name' | 'description'>;

const embedded = (url: string) =>
  imageDataUri(url).catch((cause) => {
    if (!(cause instanceof OfflineError)) throw cause;
    throw new Error('You’re offline, and some of the pictures are not on this device yet.');
  });

export async function sharePortfolio(projects: readonly Shown[]): Promise<void> {
  const { profile: maker, photosByProject } = useRecords.getState();
  if (!maker) throw new Error('Set up your profile first.');
  const photosOf = (id: string) =>
    (photosByProject.get(id) ?? []).filter((photo) => photo.inPortfolio);
  if (projects.flatMap(({ id }) => photosOf(id)).length > MOST_PHOTOS) {
    throw new Error(
      `One file holds at most ${MOST_PHOTOS} photos. Share projects one by one, or show fewer photos.`,
    );
  }
  const [{ portfolioHtml }, logo, entries] = await Promise.all([
    loadTemplates(),
    maker.logoUrl && embedded(maker.logoUrl),
    Promise.all(
      projects.map(async ({ id, name, description }) => ({
        name,
        description,
        photos: await Promise.all(photosOf(id).map(({ url }) => embedded(url))),
      })),
    ),
  ]);
  const stem = entries.length === 1 ? entries[0]!.name : maker.businessName || maker.name;
  await shareFile({
    name: safeFileName(`Portfolio ${stem}`, 'pdf'),
    mime: PDF_MIME,
    bytes: await makePdf(portfolioHtml({ maker, logo, entries })),
  });
}
