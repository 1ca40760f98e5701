// What to order for a project, against the supplier's stock, and the way into the cart.
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Action, Grow, Notice, PageList, Row, Section, Stack, Txt } from '@/components/kit';
import type { ProjectView } from '@/hooks/useProjectView';
import { fillCart } from '@/stores/cart';
import { useCatalog } from '@/stores/catalog';
import { SPACE, useColors } from '@/theme';
import { quantityText } from '@core/catalog';
import { EDGING_EXTRA_MM, shoppingListOf, type ShoppingLine } from '@core/cutting';
import { shortageText } from '@core/orders';
import type { Material } from '@core/records';

import { useAppNavigation } from '../routes';
import { LayoutProgress } from './LayoutProgress';

const HEADINGS: Record<Material['unit'], { title: string; hint?: string }> = {
  sheet: { title: 'Sheets', hint: 'As the layout cuts them' },
  m: { title: 'Edging', hint: `With ${EDGING_EXTRA_MM} mm extra for each edge` },
  piece: { title: 'Hardware' },
};

function Line({ material, qty }: ShoppingLine) {
  // A sent project's materials are those of its proposal, but the stock must be today's.
  const onSale = useCatalog(({ catalog }) => catalog.get(material.id));
  const shortage = shortageText(onSale, qty);
  return (
    <Row style={[styles.line, { borderColor: useColors().hairline }]} testID={`buy-${material.id}`}>
      <Grow>
        <Txt variant="strong" numberOfLines={2}>
          {material.name}
        </Txt>
        <Txt variant="small" tone={shortage ? 'danger' : 'green'}>
          {shortage ?? `${quantityText(onSale?.inStock ?? 0, material.unit)} in stock`}
        </Txt>
      </Grow>
      <Txt variant="amount">{quantityText(qty, material.unit)}</Txt>
    </Row>
  );
}

export function ShoppingList({ view }: { view: ProjectView }) {
  const { project, items, estimate, catalog, layouts, layoutProgress } = view;
  const navigation = useAppNavigation();
  const lines = useMemo(() => {
    if (!layouts) return [];
    const sheets = Object.entries(layouts).map(([id, { toBuy }]) => [id, toBuy]);
    return shoppingListOf(items, estimate.items, catalog, Object.fromEntries(sheets));
  }, [items, estimate, catalog, layouts]);
  const incomplete = estimate.items.some(({ problems }) =>
    problems.some(({ code }) => ['no_edging', 'no_hardware', 'no_price'].includes(code)),
  );

  async function toCart() {
    const wanted = lines.map(({ material, qty }) => ({ materialId: material.id, qty }));
    if (await fillCart(project.id, wanted)) navigation.navigate('Cart');
  }

  return (
    <PageList
      data={lines}
      keyExtractor={({ material }) => material.id}
      contentContainerStyle={styles.rows}
      testID="shopping-list"
      ListHeaderComponent={
        layouts ? (
          <Stack>
            <Action
              kind="secondary"
              icon={ShoppingCart}
              label="Add all to cart"
              disabled={lines.length === 0}
              onPress={toCart}
            />
            {incomplete ? (
              <Notice message="Some materials are not chosen or not in the catalog, so they are missing here. The Parts list names them." />
            ) : null}
          </Stack>
        ) : (
          <LayoutProgress value={layoutProgress} />
        )
      }
      renderItem={({ item: line, index }) => (
        <>
          {lines[index - 1]?.material.unit === line.material.unit ? null : (
            <Stack style={styles.heading}>
              <Section {...HEADINGS[line.material.unit]} />
            </Stack>
          )}
          <Line {...line} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: 0 },
  heading: { paddingTop: SPACE.md },
  line: { paddingVertical: SPACE.sm, borderBottomWidth: 1 },
});
