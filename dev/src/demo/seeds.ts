import type { Seed } from '../prepare-database.ts';
import { seedHistory } from './history/seed-history.ts';
import { NETWORK_SEEDS } from './network-seeds.ts';
import { seedStaff } from './staff.ts';

export const ALL_SEEDS: Seed[] = [
  ...NETWORK_SEEDS,
  { name: 'demo staff', apply: seedStaff },
  { name: "demo holders' history", apply: seedHistory },
];
