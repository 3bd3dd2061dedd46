import { describe, expect, test } from '@jest/globals';
import { formatModel } from './vehicle-names.ts';
import { createVehicleIndex } from './vehicle-search.ts';
import records from './vehicles.generated.json';

const { models, search } = createVehicleIndex(records);

describe('the search', () => {
  test.each([
    ['toyta corola 2015', 'Toyota Corolla'],
    ['RAV 4', 'Toyota RAV4'],
    ['landcruiser', 'Toyota Land Cruiser'],
    ['yaris toyoat hybride', 'Toyota Yaris'],
    ['crv', 'Honda CR-V'],
    ['mazda 3', 'Mazda3'],
    ['peugeot 2008', 'Peugeot 2008'],
    ['Mercedes classe C', 'Mercedes-Benz C-Class'],
    ['bmw série 5', 'BMW 5 Series'],
    ['opel corsa', 'Vauxhall Corsa'],
  ])('%s finds %s first', (query, expected) => {
    expect(formatModel(search(query)[0], 'en')).toBe(expected);
  });

  test.each([
    ['citroen', ['citroën']],
    ['moto', ['motorbike', 'scooter']],
  ])('%s finds only %j', (query, expectedMakes) => {
    expect(new Set(search(query).map(({ make }) => make))).toEqual(new Set(expectedMakes));
  });

  test('a year, an engine and a fuel narrow the records', () => {
    expect(search('peugeot 206 1,4 gasoil 2005')).toMatchObject([
      { records: [{ year: 2005, trim: '1.4', fuelType: 'diesel' }] },
    ]);
  });

  test('a year inside a range of years is found', () => {
    const index = createVehicleIndex([{ ...records[0], year: 2009, lastYear: 2014 }]);

    expect(index.search('abarth 2012')).toMatchObject([{ records: [{ year: 2012 }] }]);
  });

  test.each(['toyota hilux', 'corolla 1980', '???'])('%s finds nothing', (query) => {
    expect(search(query)).toEqual([]);
  });
});

describe('the bundled list', () => {
  test('has one record for each make, model, engine, fuel and year', () => {
    const keys = models
      .flatMap((model) => model.records)
      .map(({ lPer100km, source, ...vehicle }) => JSON.stringify(vehicle));
    expect(new Set(keys).size).toBe(keys.length);
  });

  test("keeps each model's records together, as the index requires", () => {
    const names = models.map(({ make, model }) => `${make} ${model}`);
    expect(new Set(names).size).toBe(models.length);
  });
});
