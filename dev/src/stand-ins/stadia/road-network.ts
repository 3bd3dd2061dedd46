import { distance } from '@turf/distance';
import { TOWNS, type Town } from '../../demo/towns.ts';

export type Position = Pick<Town, 'lat' | 'lng'>;

/** A sketch of Benin's main roads: straight segments from town to town. */
const ROAD_TOWN_NAMES = [
  ['Grand-Popo', 'Comé', 'Ouidah', 'Pahou', 'Cotonou', 'Porto-Novo'],
  [
    'Cotonou',
    'Abomey-Calavi',
    'Allada',
    'Hinvi',
    'Bohicon',
    'Dassa-Zoumé',
    'Savé',
    'Tchaourou',
    'Parakou',
  ],
  ['Parakou', 'Bembèrèkè', 'Kandi', 'Angara-Débou', 'Malanville'],
  ['Dassa-Zoumé', 'Savalou', 'Bassila', 'Djougou', 'Natitingou', 'Tanguiéta'],
  ['Comé', 'Lokossa', 'Dogbo', 'Aplahoué', 'Abomey', 'Bohicon', 'Cové', 'Zagnanado', 'Kétou'],
  ['Porto-Novo', 'Sakété', 'Pobé', 'Kétou'],
  ['Porto-Novo', 'Adjohon', 'Ouinhi', 'Zagnanado'],
  ['Djougou', 'Bétérou', 'Parakou', 'Nikki'],
  ['Natitingou', 'Guilmaro', 'Goumori', 'Banikoara', 'Kandi'],
];

export const ROADS: Town[][] = ROAD_TOWN_NAMES.map((names) =>
  names.flatMap((name) => TOWNS.filter((town) => town.name === name)),
);

export function measureDistanceKm(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

export function findNearestTown(position: Position, towns: Town[]): Town {
  return towns.reduce((nearest, town) =>
    measureDistanceKm(position, town) < measureDistanceKm(position, nearest) ? town : nearest,
  );
}

function listNeighbors(town: Town): Town[] {
  return ROADS.flatMap((road) =>
    road.filter((_, index) => road[index - 1] === town || road[index + 1] === town),
  );
}

/** Dijkstra's algorithm, between two towns that are on a road. */
export function findShortestPath(start: Town, end: Town): Town[] {
  const queue = [{ town: start, path: [start], lengthKm: 0 }];
  const visitedTowns = new Set<Town>();
  for (let entry = queue.shift(); entry; entry = queue.shift()) {
    const { town, path, lengthKm } = entry;
    if (town === end) return path;
    visitedTowns.add(town);
    for (const neighbor of listNeighbors(town).filter((other) => !visitedTowns.has(other))) {
      queue.push({
        town: neighbor,
        path: [...path, neighbor],
        lengthKm: lengthKm + measureDistanceKm(town, neighbor),
      });
    }
    queue.sort((first, second) => first.lengthKm - second.lengthKm);
  }
  throw new Error(`ROADS does not connect ${start.name} to ${end.name}`);
}
