// A project's photos: their order, and whether each shows in the proposal, the portfolio or both.
import { newId } from '@/services/ids';
import { photoSchema, type PortfolioPhoto } from '@core/records';

import { saveRecords, serverNow, useRecords, type Edit } from './records';

export type PhotoMark = 'inProposal' | 'inPortfolio';

const NO_PHOTOS: readonly PortfolioPhoto[] = [];

const photosOf = (projectId: string, records = useRecords.getState()) =>
  records.photosByProject.get(projectId) ?? NO_PHOTOS;

const write = (record: PortfolioPhoto): Edit => ({ resource: 'portfolio-photos', record });

export const usePhotosOf = (projectId: string) =>
  useRecords((records) => photosOf(projectId, records));

/** It takes only the mark of the place where it was added, so a site photo is never published. */
export function addPhoto(projectId: string, url: string, mark: PhotoMark): Promise<void> {
  return saveRecords(() => {
    const sortOrder = (photosOf(projectId).at(-1)?.sortOrder ?? -1) + 1;
    const fields = { id: newId(), updatedAt: serverNow(), projectId, url, sortOrder };
    return [write(photoSchema.parse({ ...fields, [mark]: true }))];
  });
}

export function markPhoto(id: string, mark: PhotoMark, marked: boolean): Promise<void> {
  return saveRecords(() => {
    const photo = useRecords.getState().photos.get(id);
    return photo ? [write({ ...photo, [mark]: marked })] : [];
  });
}

export function putPhotoFirst({ id, projectId }: PortfolioPhoto): Promise<void> {
  return saveRecords(() =>
    [...photosOf(projectId)]
      .sort((a, b) => Number(b.id === id) - Number(a.id === id))
      .flatMap((photo, sortOrder) =>
        photo.sortOrder === sortOrder ? [] : write({ ...photo, sortOrder }),
      ),
  );
}
