import type { Seed } from '../prepare-database.ts';
import { NETWORK_SEEDS } from './network-seeds.ts';

export const ALL_SEEDS: Seed[] = [...NETWORK_SEEDS];
