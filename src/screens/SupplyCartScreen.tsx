// The cart: its lines, their quantities and the subtotal.
import { formatMoney } from '@core/money';

import { Action, Page, Panel, Txt, ValueRow } from '@/components/kit';
import { usePricedCart } from '@/hooks/usePricedCart';
import { emptyCart } from '@/stores/cart';
import { useOnline } from '@/stores/connection';
import { ask } from '@/stores/prompts';

import { CartLineCard } from './cart/CartLineCard';
import { EmptyCart } from './cart/EmptyCart';
import { PricesNotice } from './catalog/PricesNotice';
import { useFreshOffer } from './catalog/useFreshOffer';
import type { ScreenProps } from './routes';

async function confirmEmpty() {
  const question = { title: 'Empty the cart?', message: 'Every line is removed.' };
  if (await ask({ ...question, confirm: 'Empty cart', danger: true })) emptyCart();
}

export function SupplyCartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { lines, currency, project, blocked, subtotalMinor } = usePricedCart();
  const online = useOnline();
  useFreshOffer();
  if (lines.length === 0 || !currency) return <EmptyCart title="Cart" />;

  return (
    <Page
      title="Cart"
      subtitle={project && `For ${project.name}`}
      testID="cart-screen"
      actions={<Action kind="quiet" label="Clear" onPress={confirmEmpty} />}
      header={<PricesNotice />}
      footer={
        <>
          {blocked ? (
            <Txt variant="small" tone="danger" align="center">
              Lower or remove the marked lines to check out.
            </Txt>
          ) : null}
          <Action
            label="Checkout"
            amount={formatMoney(subtotalMinor, currency)}
            disabled={blocked || !online}
            onPress={() => navigation.navigate('Checkout')}
          />
        </>
      }
    >
      {lines.map((line) => (
        <CartLineCard key={line.materialId} line={line} currency={currency} />
      ))}
      <Panel>
        <ValueRow strong label="Subtotal" value={formatMoney(subtotalMinor, currency)} />
        <Txt variant="small" tone="secondary">
          Pickup or delivery is chosen at checkout.
        </Txt>
      </Panel>
    </Page>
  );
}
