// "Add photo", which unfolds into its two sources. In the page, since iOS shows no picker over a closing sheet.
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';

import { Action, Grow, Row } from '@/components/kit';
import type { PhotoSource } from '@/services/photoRules';

import { IntakeNotices } from './IntakeNotices';
import { useImageIntake } from './useImageIntake';

const SOURCES = [
  { source: 'library', label: 'Library', icon: Images },
  { source: 'camera', label: 'Camera', icon: Camera },
] as const;

export function AddPhoto({ onAdd }: { onAdd: (url: string) => Promise<void> }) {
  const [choosing, setChoosing] = useState(false);
  const { take, busy, error, denied, checkAccess } = useImageIntake('photo', onAdd);

  function unfold() {
    setChoosing(true);
    void checkAccess();
  }

  function takeFrom(source: PhotoSource) {
    setChoosing(false);
    void take(source);
  }

  return (
    <>
      {choosing ? (
        <Row>
          {SOURCES.map(({ source, ...look }) => (
            <Grow key={source}>
              <Action kind="secondary" {...look} onPress={() => takeFrom(source)} />
            </Grow>
          ))}
        </Row>
      ) : (
        <Action kind="secondary" icon={ImagePlus} label="Add photo" busy={busy} onPress={unfold} />
      )}
      <IntakeNotices denied={denied} error={error} />
    </>
  );
}
