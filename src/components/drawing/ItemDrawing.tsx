// An item's front: dimensioned across the width of a card, or as a small square thumbnail.
import { memo } from 'react';
import { View } from 'react-native';

import { drawItem } from '@core/documents/itemDrawing';
import { itemTitle, type Catalog, type Item } from '@core/records';

import { DrawingView } from './DrawingView';

/** What a card leaves on a narrow phone. A wider one centres the drawing. */
const WIDTH = 300;

interface Props {
  item: Item;
  catalog: Catalog;
  height: number;
  thumbnail?: boolean;
}

export const ItemDrawing = memo(function ItemDrawing({ item, catalog, height, thumbnail }: Props) {
  if (thumbnail) {
    const drawing = drawItem(item, catalog, { width: height, height, dimensions: false });
    return (
      <View style={{ width: height }}>
        <DrawingView drawing={drawing} height={height} />
      </View>
    );
  }
  const sizes = `${item.widthMm} wide, ${item.heightMm} high and ${item.depthMm} mm deep`;
  return (
    <DrawingView
      testID="item-drawing"
      drawing={drawItem(item, catalog, { width: WIDTH, height })}
      height={height}
      label={`Drawing of ${itemTitle(item)}, ${sizes}`}
    />
  );
});
