import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const MAX_SEED = 2 ** 31 - 1;

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
  /** A generator whose sequence does not depend on later draws from this one. */
  createChild: () => Random;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: (probability) => uniformFloat64(generator) < probability,
    pickItem(items) {
      const item = items[Math.floor(uniformFloat64(generator) * items.length)];
      if (item === undefined) throw new RangeError('items is empty');
      return item;
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, rank: uniformFloat64(generator) }))
        .sort((first, second) => first.rank - second.rank)
        .map(({ item }) => item),
    createChild: () => createRandom(uniformInt(generator, 0, MAX_SEED)),
  };
}
