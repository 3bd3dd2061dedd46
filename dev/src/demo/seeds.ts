import type { Seed } from '../prepare-database.ts';
import { seedNetwork } from './seed-network.ts';

/** The network with no holder and no transaction. */
export const NETWORK_SEEDS: Seed[] = [{ name: 'demo network', apply: seedNetwork }];

export const ALL_SEEDS: Seed[] = [...NETWORK_SEEDS];
