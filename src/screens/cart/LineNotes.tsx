// What a buyer must know about a cart line before paying: a moved price, or too little stock.
import { formatMoney } from '@core/money';

import { Txt } from '@/components/kit';
import type { PricedLine } from '@/hooks/usePricedCart';

export function LineNotes({ line, currency }: { line: PricedLine; currency: string }) {
  const { formerPriceMinor, priceMinor, shortage } = line;
  return (
    <>
      {formerPriceMinor === null ? null : (
        <Txt variant="label" tone="amber">
          {`Price changed from ${formatMoney(formerPriceMinor, currency)} to ${formatMoney(priceMinor, currency)}`}
        </Txt>
      )}
      {shortage ? (
        <Txt variant="label" tone="danger" role="alert">
          {shortage}
        </Txt>
      ) : null}
    </>
  );
}
