// Takes pictures from a source into the upload queue, and remembers which sources were refused.
import { useState } from 'react';

import { useTask } from '@/hooks/useTask';
import type { ImageKind, PhotoSource } from '@/services/photoRules';
import { photoDevice } from '@/services/photos';
import { saveImage } from '@/stores/images';

export function useImageIntake(kind: ImageKind, keep: (url: string) => Promise<void>) {
  const [denied, setDenied] = useState<PhotoSource[]>([]);

  const { run, busy, error } = useTask(async (source: PhotoSource) => {
    const picked = await photoDevice.pick(source, kind);
    setDenied(picked === 'denied' ? [source] : []);
    if (picked === 'denied') return;
    // One at a time, for memory. A bad picture does not cost the others.
    const failures: string[] = [];
    for (const image of picked) {
      try {
        const { bytes, mime } = await photoDevice.prepare(image, kind);
        await keep(await saveImage(bytes, mime));
      } catch (cause) {
        failures.push((cause as Error).message);
      }
    }
    if (failures.length === 0) return;
    const count = picked.length > 1 ? [`${failures.length} of ${picked.length} not added.`] : [];
    throw new Error([...count, ...new Set(failures)].join(' '));
  });

  // A check that fails changes nothing: picking asks again.
  const checkAccess = () => photoDevice.blockedSources().then(setDenied, () => {});

  return { take: run, busy, error, denied, checkAccess };
}
