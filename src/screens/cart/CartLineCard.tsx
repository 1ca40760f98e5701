// One line of the cart. Its quantity can be stepped, or typed, since edging runs to many metres.
import { formatMoney } from '@core/money';
import { typedNumber } from '@core/numbers';
import { MOST_PER_LINE, wantedLineSchema } from '@core/records/orderRequests';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Grow, IconAction, Panel, Row, Txt } from '@/components/kit';
import { useBoxStyle } from '@/components/kit/fieldFrame';
import { useFieldGroup } from '@/components/kit/fieldGroup';
import { TypedInput } from '@/components/kit/TypedInput';
import type { PricedLine } from '@/hooks/usePricedCart';
import { setCartQty } from '@/stores/cart';
import { SPACE } from '@/theme';

import { LineNotes } from './LineNotes';

const typedQty = typedNumber(wantedLineSchema.shape.qty);

export function CartLineCard({ line, currency }: { line: PricedLine; currency: string }) {
  const { materialId, material, name, qty, priceMinor } = line;
  // The text while it is being typed. The cart keeps the last quantity that could be read.
  const [typed, setTyped] = useState<string | null>(null);
  const error = typed ? typedQty.safeParse(typed).error?.issues[0]?.message : undefined;
  const box = useBoxStyle({ focused: typed !== null, invalid: Boolean(error) });
  const group = useFieldGroup();

  function stepTo(next: number) {
    setTyped(null);
    setCartQty(materialId, next);
  }

  return (
    <Panel testID={`cart-line-${materialId}`}>
      <Row align="flex-start" gap={SPACE.xs}>
        <Grow>
          <Txt variant="strong">{name}</Txt>
          {material ? (
            <Txt variant="small" tone="secondary">
              {`${formatMoney(priceMinor, currency)} / ${material.unit}`}
            </Txt>
          ) : null}
        </Grow>
        <View style={styles.remove}>
          <IconAction
            icon={X}
            tone="secondary"
            label={`Remove ${name}`}
            onPress={() => stepTo(0)}
          />
        </View>
      </Row>
      <Row justify="space-between" wrap>
        <View style={[box, styles.quantity]}>
          <IconAction
            icon={Minus}
            label={`Decrease ${name}`}
            disabled={qty <= 1}
            onPress={() => stepTo(qty - 1)}
          />
          <TypedInput
            aria-label={`Quantity of ${name}`}
            aria-invalid={Boolean(error)}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus={Platform.OS !== 'web'}
            style={styles.number}
            value={typed ?? String(qty)}
            onFocus={() => group?.revealFocused()}
            onBlur={() => setTyped(null)}
            onChangeText={(text) => {
              setTyped(text);
              const { data } = typedQty.safeParse(text);
              if (data) setCartQty(materialId, data);
            }}
          />
          <IconAction
            icon={Plus}
            label={`Increase ${name}`}
            disabled={qty >= MOST_PER_LINE}
            onPress={() => stepTo(qty + 1)}
          />
        </View>
        <Txt variant="amount">{formatMoney(qty * priceMinor, currency)}</Txt>
      </Row>
      {error ? (
        <Txt variant="small" tone="danger" role="alert">
          {error}
        </Txt>
      ) : null}
      <LineNotes line={line} currency={currency} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  remove: { marginTop: -SPACE.gap, marginRight: -SPACE.gap },
  quantity: { width: 144 },
  number: { paddingHorizontal: 0, textAlign: 'center' },
});
