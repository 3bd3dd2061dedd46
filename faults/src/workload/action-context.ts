import type { TransactionType } from '@fuel-card/domain/transaction';
import type { Random } from '../random.ts';
import { formatMovement, type Journal } from './journal.ts';
import type { Holder, Population, Terminal } from './population.ts';

const HOT_CARD_PROBABILITY = 0.1;
/** With the hot cards, this stays within a card's daily quota of different recipients. */
const COLD_RECIPIENT_COUNT = 20;

/** The random participants of one action. */
export interface ActionContext {
  holder: Holder;
  /** Never `holder`. */
  recipient: Holder;
  terminal: Terminal;
  amountUv: number;
  population: Population;
  journal: Journal;
  random: Random;
  /** Records that the client was told of a transaction, with the signed amount that it asked for. */
  expectTransaction: (card: { cardId: string }, type: TransactionType, amountUv: number) => void;
}

export function createActionContext(
  population: Population,
  journal: Journal,
  random: Random,
): ActionContext {
  const { hotHolders, coldHolders, terminals } = population;
  const pickGroup = (coldGroup: Holder[]): Holder[] =>
    random.drawBoolean(HOT_CARD_PROBABILITY) ? hotHolders : coldGroup;

  const holder = random.pickItem(pickGroup(coldHolders));
  const firstIndex = holder.index % (coldHolders.length - COLD_RECIPIENT_COUNT);
  const recipients = pickGroup(coldHolders.slice(firstIndex, firstIndex + COLD_RECIPIENT_COUNT));
  return {
    holder,
    recipient: random.pickItem(recipients.filter((recipient) => recipient !== holder)),
    terminal: random.pickItem(terminals),
    amountUv: random.drawInteger(500, 15_000),
    population,
    journal,
    random,
    expectTransaction: ({ cardId }, type, amountUv) =>
      journal.movementCounts.increment(formatMovement({ subjectId: cardId, type, amountUv })),
  };
}
