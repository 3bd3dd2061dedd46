import { expect, test } from '@jest/globals';
import { distance } from '@turf/distance';
import { sortStationsByDistance } from './sort-stations.ts';

const COTONOU = { lat: 6.37, lng: 2.42 };
const PORTO_NOVO = { lat: 6.5, lng: 2.6 };
const PARAKOU = { lat: 9.33, lng: 2.63 };
const APIA = { lat: -13.83, lng: -171.77 };

test('stations are listed nearest first, at the distances that Turf calculates', () => {
  const entries = sortStationsByDistance([PARAKOU, APIA, COTONOU, PORTO_NOVO], COTONOU);

  expect(entries).toEqual(
    [COTONOU, PORTO_NOVO, PARAKOU, APIA].map((station) => ({
      station,
      distanceKm: expect.closeTo(
        distance([COTONOU.lng, COTONOU.lat], [station.lng, station.lat]),
        6,
      ),
    })),
  );
});
