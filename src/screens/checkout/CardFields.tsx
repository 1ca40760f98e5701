// The card part of checkout, or why this server cannot take one.
import { TEST_CARDS } from '@core/orders';
import { Keyboard, StyleSheet } from 'react-native';

import { FormField, Notice, Pulse, Row } from '@/components/kit';

import type { CheckoutForm } from './useCheckoutForm';

const { approved, declined } = TEST_CARDS;
const unbroken = (number: string) => number.replace(/ /g, '\u00a0');

export function CardFields({ form: { control, server, canPay } }: { form: CheckoutForm }) {
  if (!server) return <Pulse height={160} />;
  if (!canPay) {
    return (
      <Notice
        tone="amber"
        title="Card payments are not available"
        message="This server has no payment provider, so an order cannot be placed here. Your cart is kept."
      />
    );
  }
  return (
    <>
      <FormField
        control={control}
        name="card.number"
        label="Card number"
        keypad="whole"
        autoComplete={server.testCards ? 'off' : 'cc-number'}
      />
      <Row align="flex-start">
        <FormField
          control={control}
          name="card.expiry"
          label="Expiry"
          placeholder="MM/YY"
          keypad="signed"
          style={styles.half}
        />
        <FormField
          control={control}
          name="card.securityCode"
          label="Security code"
          keypad="whole"
          maxLength={4}
          onSubmitEditing={Keyboard.dismiss}
          style={styles.half}
        />
      </Row>
      {server.testCards ? (
        <Notice
          title="Test cards: no money moves"
          message={`${unbroken(approved.number)} pays.\n${unbroken(declined.number)} is declined.\nUse any future date and any code.`}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
