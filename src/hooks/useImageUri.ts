// An address that an image view can show for a logo's or photo's URL; null until it is at hand.
import { useEffect, useState } from 'react';

import { useOnline } from '@/stores/connection';
import { imageUri } from '@/stores/images';

export function useImageUri(url: string | null | undefined): string | null {
  const online = useOnline();
  const [found, setFound] = useState<{ url: string; uri: string } | null>(null);
  const uri = found && found.url === url ? found.uri : null;

  // A download that failed is tried again when the connection returns.
  useEffect(() => {
    if (!url || uri) return;
    let wanted = true;
    imageUri(url).then(
      (loaded) => wanted && setFound({ url, uri: loaded }),
      () => {},
    );
    return () => {
      wanted = false;
    };
  }, [url, uri, online]);

  return uri;
}
