// The Catalog tab: the supplier's materials, searched and filtered on the device.
import { CATEGORY_LABELS, searchIndexOf, searchMaterials } from '@core/catalog';
import { counted } from '@core/numbers';
import type { Material, MaterialCategory } from '@core/records';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList, ListRenderItem } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import {
  Blank,
  Chips,
  IconAction,
  Page,
  PageList,
  Pulse,
  SearchField,
  Stack,
} from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { useSupplyCart } from '@/stores/cart';
import { useCatalog } from '@/stores/catalog';
import { refreshOffer } from '@/stores/checkout';

import { CatalogRow } from './catalog/CatalogRow';
import { PricesNotice } from './catalog/PricesNotice';
import { useFreshOffer } from './catalog/useFreshOffer';
import type { ScreenProps } from './routes';

type Category = MaterialCategory | null;

const CATEGORIES: { value: Category; label: string }[] = [
  { value: null, label: 'All' },
  ...Object.entries(CATEGORY_LABELS).map(([value, label]) => ({ value: value as Category, label })),
];

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>) {
  // A store, so that a keystroke renders the search box and the results, and not the whole page.
  const [search] = useState(() => createStore(() => ''));
  const [category, setCategory] = useState<Category>(null);
  const inCart = useSupplyCart(({ lines }) => lines.length);
  useFreshOffer();
  return (
    <Page
      title="Catalog"
      scroll={false}
      testID="catalog-screen"
      actions={
        <IconAction
          icon={ShoppingCart}
          kind="secondary"
          label={`Cart, ${counted(inCart, 'line')}`}
          count={inCart}
          onPress={() => navigation.navigate('Cart')}
        />
      }
      header={
        <>
          <PricesNotice />
          <QueryField search={search} />
          <Chips label="Category" options={CATEGORIES} value={category} onChange={setCategory} />
        </>
      }
    >
      <LaggingResults search={search} category={category} />
    </Page>
  );
}

function QueryField({ search }: { search: StoreApi<string> }) {
  const query = useStore(search);
  return (
    <SearchField
      label="Search materials"
      value={query}
      onChangeText={(text) => search.setState(text)}
    />
  );
}

/** Typing goes first, and the rows follow. */
function LaggingResults({ search, category }: { search: StoreApi<string>; category: Category }) {
  return <Results query={useDeferredValue(useStore(search))} category={category} />;
}

const renderRow: ListRenderItem<Material> = ({ item }) => <CatalogRow material={item} />;
// By position, so that a new result fills the rows on screen instead of building new ones.
const keyOf = (_: Material, index: number) => String(index);

const Results = memo(function Results({ query, category }: { query: string; category: Category }) {
  const materials = useCatalog((state) => state.materials);
  const list = useRef<FlatList<Material>>(null);
  const pull = useTask(refreshOffer);
  const found = useMemo(
    () => searchMaterials(materials, query, category ? [category] : undefined),
    [materials, query, category],
  );
  useEffect(() => void searchIndexOf(materials), [materials]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, category]);

  return (
    <PageList
      ref={list}
      data={found}
      renderItem={renderRow}
      keyExtractor={keyOf}
      initialNumToRender={5}
      windowSize={2}
      refreshing={pull.busy}
      onRefresh={pull.run}
      ListEmptyComponent={materials.length > 0 ? NoMatch : NoCatalog}
    />
  );
});

function NoMatch() {
  const message = 'Try fewer words, a SKU or another category.';
  return <Blank icon={Search} title="No material matches" message={message} />;
}

function NoCatalog() {
  const { loading, failed } = useCatalog();
  if (loading) {
    return (
      <Stack>
        {[1, 2, 3].map((row) => (
          <Pulse key={row} height={130} />
        ))}
      </Stack>
    );
  }
  return (
    <Blank
      icon={Layers}
      title={failed ? 'The catalog did not load' : 'No materials yet'}
      message={
        failed
          ? 'Connect once, and it stays on this device.'
          : 'They appear here when the supplier sends a price list.'
      }
      action={{ label: 'Try again', onPress: refreshOffer }}
    />
  );
}
