// What a card payment provider must do, and the local one that knows only the test cards.
import { TEST_CARDS } from '@core/orders';
import type { Config } from '../config';

export type ChargeOutcome = { approved: true; paymentRef: string } | { approved: false };

export interface Charge {
  /** The order's id. A provider charges once per key, and repeats its first answer after that. */
  idempotencyKey: string;
  cardToken: string;
  amountMinor: number;
  currency: string;
}

/** Each call settles within a minute, and rejects when its outcome is unknown. */
export interface PaymentProvider {
  charge(charge: Charge): Promise<ChargeOutcome>;
  /** Null if no charge with this key ever arrived. */
  outcomeOf(idempotencyKey: string): Promise<ChargeOutcome | null>;
  /** In full. A repeat changes nothing. */
  refund(paymentRef: string): Promise<void>;
}

const outcomes = new Map<string, ChargeOutcome>();

/** Moves no money. */
export const testPayments: PaymentProvider = {
  async charge({ idempotencyKey, cardToken }) {
    const outcome: ChargeOutcome =
      outcomes.get(idempotencyKey) ??
      (cardToken === TEST_CARDS.approved.token
        ? { approved: true, paymentRef: `test_${idempotencyKey}` }
        : { approved: false });
    outcomes.set(idempotencyKey, outcome);
    return outcome;
  },
  outcomeOf: async (idempotencyKey) => outcomes.get(idempotencyKey) ?? null,
  refund: async () => {},
};

/** Production has none until a real provider is returned here. */
export const paymentsFor = (config: Config): PaymentProvider | null =>
  config.mode === 'production' ? null : testPayments;
