// The device's half of a card payment: the card becomes a token, and only the token is sent.
import { TEST_CARDS, type TypedCard } from '@core/orders';
import type { ServerInfo } from '@core/records/auth';

export interface CardTokeniser {
  /** Rejects with a message for the buyer when the card cannot be used. */
  tokenise(card: TypedCard): Promise<string>;
}

const testTokeniser: CardTokeniser = {
  async tokenise({ number }) {
    const card = Object.values(TEST_CARDS).find((test) => test.number.replace(/ /g, '') === number);
    if (card) return card.token;
    throw new Error(`This server takes only test cards. Use ${TEST_CARDS.approved.number}.`);
  },
};

/** Null for a production server, until a real provider's SDK is returned here. */
export const tokeniserFor = (server: ServerInfo): CardTokeniser | null =>
  server.paymentsAvailable && server.testCards ? testTokeniser : null;
