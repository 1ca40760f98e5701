// Shows an item's drawing as it prints, and saves that picture to the phone's photo library.
import ImageDown from 'lucide-react-native/icons/image-down';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import type Svg from 'react-native-svg';

import { DrawingView } from '@/components/drawing/DrawingView';
import { Action, BottomSheet, Notice } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import type { SavePicture } from '@/services/photoLibrary';
import { toast } from '@/stores/prompts';
import { safeFileName } from '@core/documents/fileName';
import { drawItem } from '@core/documents/itemDrawing';
import { PAPER, PRINT_INKS } from '@core/documents/paper';
import { itemTitle, type Catalog, type Item } from '@core/records';

const BOX = { width: 340, height: 300 };

interface Props {
  item: Item;
  catalog: Catalog;
  savePicture: SavePicture;
}

export function SaveDrawing({ item, catalog, savePicture }: Props) {
  const svg = useRef<Svg>(null);
  const [open, setOpen] = useState(false);
  const [refused, setRefused] = useState(false);
  const title = itemTitle(item);
  const save = useTask(async () => {
    const png = await new Promise<string>((resolve) => svg.current!.toDataURL(resolve));
    const saved = await savePicture(safeFileName(title, 'png'), png);
    setRefused(!saved);
    if (!saved) return;
    setOpen(false);
    toast('Drawing saved to your photos');
  });

  return (
    <>
      <Action
        kind="secondary"
        label="Save drawing"
        icon={ImageDown}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        open={open}
        title={title}
        onClose={() => setOpen(false)}
        footer={<Action label="Save to photos" busy={save.busy} onPress={() => void save.run()} />}
      >
        <DrawingView
          svgRef={svg}
          drawing={drawItem(item, catalog, BOX)}
          inks={PRINT_INKS}
          ground={PAPER.sheet}
          label={`Drawing of ${title}`}
        />
        {refused ? (
          <Notice
            tone="amber"
            message="The app may not add to your photos. Allow that in Settings, then save again."
            action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
          />
        ) : null}
        {save.error ? <Notice tone="danger" message={save.error} /> : null}
      </BottomSheet>
    </>
  );
}
