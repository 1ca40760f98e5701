// Checkout: pickup or delivery, the card, and the total to pay at today's prices.
import { formatMoney } from '@core/money';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Action, FormField, Notice, Page, Section, Segments, Txt } from '@/components/kit';
import { usePricedCart } from '@/hooks/usePricedCart';
import { feelSuccess } from '@/services/haptics';
import { useSupplyCart } from '@/stores/cart';
import { useOnline } from '@/stores/connection';

import { EmptyCart } from './cart/EmptyCart';
import { LineNotes } from './cart/LineNotes';
import { PricesNotice } from './catalog/PricesNotice';
import { useFreshOffer } from './catalog/useFreshOffer';
import { CardFields } from './checkout/CardFields';
import { useCheckoutForm } from './checkout/useCheckoutForm';
import { OrderReceipt } from './orders/OrderReceipt';
import type { ScreenProps } from './routes';

const HANDOVERS = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'delivery', label: 'Delivery' },
] as const;

/** The cart says when its order is paid, whether the payment's reply or a later sync told it. */
function useConfirmation(navigation: ScreenProps<'Checkout'>['navigation']) {
  useFocusEffect(
    useCallback(
      () =>
        useSupplyCart.subscribe(({ paidOrderId: orderId }, before) => {
          if (!orderId || orderId === before.paidOrderId) return;
          feelSuccess();
          navigation.popTo('Tabs', { screen: 'Orders' });
          navigation.navigate('Order', { orderId, placed: true });
        }),
      [navigation],
    ),
  );
}

export function PayScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { lines, currency, project, blocked, subtotalMinor } = usePricedCart();
  const form = useCheckoutForm(subtotalMinor);
  const online = useOnline();
  useFreshOffer();
  useConfirmation(navigation);
  if (lines.length === 0 || !currency) return <EmptyCart title="Checkout" />;

  const { fulfilment, deliveryMinor } = form;
  const short = lines.find(({ shortage }) => shortage);
  const problem = short ? `${short.name}: ${short.shortage?.toLowerCase()}.` : form.error;
  const toCart = { label: 'Change the cart', onPress: () => navigation.popTo('Cart') };
  return (
    <Page
      title="Checkout"
      subtitle={project && `For ${project.name}`}
      testID="checkout-screen"
      header={<PricesNotice />}
      footer={
        <>
          {problem ? <Notice tone="danger" message={problem} action={short && toCart} /> : null}
          <Action
            label="Pay"
            amount={formatMoney(form.totalMinor, currency)}
            busy={form.busy}
            disabled={blocked || !online || !form.canPay}
            onPress={form.pay}
          />
        </>
      }
    >
      {lines.some(({ formerPriceMinor }) => formerPriceMinor !== null) ? (
        <Notice
          tone="amber"
          message="A price has changed since you added it. Check your order below."
        />
      ) : null}
      <Segments
        label="Pickup or delivery"
        options={HANDOVERS}
        value={fulfilment}
        onChange={form.setFulfilment}
      />
      {fulfilment === 'delivery' ? (
        <FormField
          control={form.control}
          name="handover.address"
          label="Delivery address"
          hint={`Delivery costs ${formatMoney(deliveryMinor, currency)}.`}
          autoComplete="street-address"
          multiline
        />
      ) : (
        <Txt variant="small" tone="secondary">
          Collect it from the supplier, free. Orders shows when it is ready.
        </Txt>
      )}
      <Section title="Card">
        <CardFields form={form} />
      </Section>
      <Section title="Your order">
        <OrderReceipt
          order={{ lines, subtotalMinor, deliveryMinor, currency, fulfilment }}
          notesFor={(line) => <LineNotes line={line} currency={currency} />}
        />
      </Section>
    </Page>
  );
}
