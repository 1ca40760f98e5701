// The project's items side by side, each leading to its own parts list.
import { FlatList, StyleSheet } from 'react-native';

import { ItemDrawing } from '@/components/drawing/ItemDrawing';
import { Grow, Panel, Txt } from '@/components/kit';
import { SPACE } from '@/theme';
import { itemTitle, type Catalog, type Item } from '@core/records';

interface Props {
  items: readonly Item[];
  catalog: Catalog;
  onOpen: (itemId: string) => void;
}

export function ItemStrip({ items, catalog, onOpen }: Props) {
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={(item) => item.id}
      initialNumToRender={5}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.inset}
      renderItem={({ item }) => (
        <Panel onPress={() => onOpen(item.id)} style={styles.card}>
          <ItemDrawing item={item} catalog={catalog} height={44} thumbnail />
          <Grow>
            <Txt variant="label" numberOfLines={1}>
              {itemTitle(item)}
            </Txt>
            <Txt variant="caption" tone="secondary" numberOfLines={1}>
              {`Quantity ${item.qty}`}
            </Txt>
          </Grow>
        </Panel>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  inset: { paddingLeft: SPACE.lg, paddingRight: SPACE.md },
  card: {
    width: 156,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    marginRight: SPACE.sm,
  },
});
