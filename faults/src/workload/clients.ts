import { AssertionError } from 'node:assert';
import { RefusalError } from '@fuel-card/domain/refusal';
import { range } from 'es-toolkit';
import type { Random } from '../random.ts';
import { createActionContext, type ActionContext } from './action-context.ts';
import { ACTIONS, type Action } from './actions.ts';
import type { Journal } from './journal.ts';
import type { Population } from './population.ts';
import { topUpCard } from './wallet-actions.ts';

const CLIENT_COUNT = 64;

const WEIGHTED_ACTIONS = ACTIONS.flatMap((action) => range(action.weight).map(() => action));

interface Workload {
  population: Population;
  journal: Journal;
  random: Random;
}

async function runAction(run: Action['run'], context: ActionContext): Promise<void> {
  try {
    await run(context);
    context.journal.completedActionCounts.increment(run.name);
  } catch (error) {
    if (error instanceof RefusalError) return;
    if (!(error instanceof AssertionError)) throw error;
    context.journal.failedAssertions.push(error.message);
  }
}

/** Starts one top-up for each card. Some fail, which leaves cards that refuse debits. */
export async function fundCards({ population, journal, random }: Workload): Promise<void> {
  const sharedIterator = [...population.hotHolders, ...population.coldHolders].values();
  async function runClient(clientRandom: Random): Promise<void> {
    for (const holder of sharedIterator) {
      const context = createActionContext(population, journal, clientRandom);
      await runAction(topUpCard, { ...context, holder });
    }
  }
  await Promise.all(range(CLIENT_COUNT).map(() => runClient(random.createChild())));
}

/** Each client runs random actions for as long as `admitAction` resolves to true. */
export async function runClients(
  { population, journal, random }: Workload,
  admitAction: () => Promise<boolean>,
): Promise<void> {
  async function runClient(clientRandom: Random): Promise<void> {
    // Starting with one of each gives a short run enough of the rare actions.
    const untriedActions = clientRandom.shuffleItems(ACTIONS);
    while (await admitAction()) {
      const { run } = untriedActions.pop() ?? clientRandom.pickItem(WEIGHTED_ACTIONS);
      await runAction(run, createActionContext(population, journal, clientRandom));
    }
  }
  await Promise.all(range(CLIENT_COUNT).map(() => runClient(random.createChild())));
}
