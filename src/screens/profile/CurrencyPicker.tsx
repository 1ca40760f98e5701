// Chooses a currency from a searchable list of all of them.
import { CURRENCY_CODES } from '@core/money';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Blank,
  BottomSheet,
  Grow,
  PageList,
  PickerField,
  SearchField,
  Tap,
  Txt,
} from '@/components/kit';
import { CONTROL_HEIGHT, SPACE, useColors } from '@/theme';

const LISTED_FIRST = ['EUR', 'USD', 'GBP', 'PLN', 'CHF'];
const ORDERED_CODES = [...new Set([...LISTED_FIRST, ...CURRENCY_CODES])];

const names = new Map<string, string>();

/** "Polish zlotys". Hermes has no Intl.DisplayNames, so the name comes from a formatted amount. */
function currencyName(currency: string): string {
  if (!names.has(currency)) {
    const format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
    });
    const name = format
      .format(2)
      .replace(/2(\.0+)?/, '')
      .trim();
    names.set(currency, name.charAt(0).toUpperCase() + name.slice(1));
  }
  return names.get(currency) ?? currency;
}

interface Props {
  value: string;
  hint?: string;
  onChange: (currency: string) => void;
}

export function CurrencyPicker({ value, hint, onChange }: Props) {
  const colors = useColors();
  // Null while the list is closed.
  const [query, setQuery] = useState<string | null>(null);
  const wanted = query?.trim().toLowerCase();
  const found = wanted
    ? ORDERED_CODES.filter((code) => `${code} ${currencyName(code)}`.toLowerCase().includes(wanted))
    : ORDERED_CODES;

  function choose(currency: string) {
    setQuery(null);
    if (currency !== value) onChange(currency);
  }

  return (
    <>
      <PickerField
        label="Currency"
        value={`${value} · ${currencyName(value)}`}
        hint={hint}
        onPress={() => setQuery('')}
        testID="currency"
      />
      <BottomSheet
        open={query !== null}
        title="Currency"
        scroll={false}
        onClose={() => setQuery(null)}
        header={
          <SearchField label="Search currencies" value={query ?? ''} onChangeText={setQuery} />
        }
      >
        <PageList
          data={found}
          keyExtractor={(code) => code}
          initialNumToRender={16}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Blank
              icon={SearchX}
              title="No such currency"
              message="Try its three-letter code, such as SEK."
            />
          }
          renderItem={({ item: code }) => (
            <Tap
              role="radio"
              aria-checked={code === value}
              onPress={() => choose(code)}
              style={styles.row}
            >
              <Txt variant="strong" style={styles.code}>
                {code}
              </Txt>
              <Grow>
                <Txt tone="secondary">{currencyName(code)}</Txt>
              </Grow>
              {code === value ? <Check size={18} color={colors.coral} /> : null}
            </Tap>
          )}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  code: { minWidth: 40 },
});
