// One material as a card: name, size, price per unit, stock and the age of the price.
import { isStale, quantityText, sizeText } from '@core/catalog';
import { formatMoney } from '@core/money';
import { shortageText } from '@core/orders';
import type { Material } from '@core/records';
import { useSyncExternalStore, type ReactNode } from 'react';

import { Grow, Panel, Row, Tag, Txt } from '@/components/kit';
import { serverNow } from '@/stores/records';
import { SPACE, useColors } from '@/theme';
import { formatMoment } from '@/utils/dates';

function everyMinute(check: () => void) {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

interface Props {
  material: Material;
  /** Makes the whole card a button. Then `trailing` must not be one. */
  onPress?: () => void;
  selected?: boolean;
  trailing?: ReactNode;
}

export function MaterialRow({ material, onPress, selected, trailing }: Props) {
  const { id, name, priceMinor, currency, unit, inStock, updatedAt } = material;
  const colors = useColors();
  const stale = useSyncExternalStore(everyMinute, () => isStale(material, Date.parse(serverNow())));
  const shortage = shortageText(material, 1);
  return (
    <Panel
      onPress={onPress}
      style={selected && { borderColor: colors.text }}
      testID={`material-${id}`}
    >
      <Row>
        <Grow>
          <Txt variant="strong" numberOfLines={2}>
            {name}
          </Txt>
          <Txt variant="small" tone="secondary" numberOfLines={2}>
            {sizeText(material)}
          </Txt>
        </Grow>
        {trailing}
      </Row>
      <Row justify="space-between" align="baseline" gap={SPACE.sm} wrap>
        <Txt variant="amount">
          {formatMoney(priceMinor, currency)}
          <Txt variant="small" tone="secondary">{` / ${unit}`}</Txt>
        </Txt>
        <Txt variant="label" tone={shortage ? 'danger' : 'green'}>
          {shortage ?? `${quantityText(inStock, unit)} in stock`}
        </Txt>
      </Row>
      <Row gap={SPACE.sm}>
        <Grow>
          <Txt variant="caption" tone="muted">{`${id} · Updated ${formatMoment(updatedAt)}`}</Txt>
        </Grow>
        {stale ? <Tag label="Stale" tone="amber" /> : null}
      </Row>
    </Panel>
  );
}
