import type { Seed } from '../prepare-database.ts';
import { seedNetwork } from './seed-network.ts';

/** The demo network, with no holder and no transaction. */
export const NETWORK_SEEDS: Seed[] = [{ name: 'demo network', apply: seedNetwork }];
