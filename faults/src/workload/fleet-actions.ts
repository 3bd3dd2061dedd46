import type { ActionContext } from './action-context.ts';
import { abandonFill, buyFuel, correctSale, fillTank, voidFill } from './fuel-actions.ts';

const FUEL_ACTIONS = [buyFuel, buyFuel, fillTank, fillTank, correctSale, voidFill, abandonFill];

/** Runs one of the fuel actions as a driver, and expects its transactions on the owner's card. */
export async function buyFuelAsDriver(context: ActionContext): Promise<void> {
  const { population, random, expectTransaction } = context;
  const { owner, driver } = random.pickItem(population.companyDrivers);
  const runAction = random.pickItem(FUEL_ACTIONS);
  await runAction({
    ...context,
    holder: driver,
    expectTransaction: (_, type, amountUv) => expectTransaction(owner, type, amountUv),
  });
}
