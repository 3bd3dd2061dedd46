import { describe, expect, test } from '@jest/globals';
import { cleanNames } from './clean-names.ts';
import { compileVehicleRecords } from './compile-records.ts';
import { parseCsvRows } from './csv-rows.ts';
import { readNrcanRating, readTwoWheelerRecord, readVcaRating } from './sources.ts';

const VCA_HEADER =
  'Manufacturer,Model,Description,Engine Capacity cc,Fuel Type,Metric Comb-ined,Imperial Comb-ined';

function createSourceRow(header, line, encoding = 'utf8') {
  const [row] = parseCsvRows(Buffer.from(`${header}\r\n,,\r\n${line}`, encoding));
  return { fileName: '2015_edition.csv', row };
}

const readVcaLine = (line, encoding?) => readVcaRating(createSourceRow(VCA_HEADER, line, encoding));

describe('reading', () => {
  test('a VCA row takes its year from the file name', () => {
    expect(readVcaLine('TOYOTA,Auris,1.6,1598,Petrol ,6.4,44.1')).toMatchObject({
      year: 2015,
      lPer100km: 6.4,
      fuelType: 'petrol',
      source: 'vca-nedc',
    });
  });

  test('a Windows-1252 file keeps its accents', () => {
    expect(readVcaLine('CITROËN,C3,1.6,1598,Diesel,6.4,44.1', 'latin1').make).toBe('CITROËN');
  });

  test.each([
    ['a blank consumption', 'KIA,Rio,1.4,1396,Petrol,,'],
    ['litres and mpg swapped', 'KIA,Rio,1.4,1396,Petrol,48.3,5.8'],
    ['litres and mpg that disagree', 'KIA,Rio,1.4,1396,Petrol,8.5,48.3'],
    ['a plug-in fuel type', 'KIA,Niro,1.6,1580,Electricity / Petrol,4.0,70.6'],
    ['a plug-in description', 'KIA,Niro,1.6 PHEV,1580,Petrol Electric,4.0,70.6'],
    ['the figure of an unlabelled plug-in', 'PORSCHE,Panamera,S,2995,Petrol Hybrid,3.1,91.1'],
    ['two fuels', 'DACIA,Logan,1.0,999,Petrol / LPG,7.0,40.4'],
  ])('a row with %s is dropped', (_, line) => {
    expect(readVcaLine(line)).toBeUndefined();
  });

  test('a missing column is reported with its file', () => {
    expect(() => readNrcanRating(createSourceRow('Make,Model', 'Kia,Rio'))).toThrow(
      '2015_edition.csv has no column fueltype',
    );
  });

  test("a two-wheeler's year follows its emission standard", () => {
    const line = '"Scooter, gasoline, 4-11 kW EURO-5 - 2006",2.45';
    expect(readTwoWheelerRecord(createSourceRow('class,l_per_100km', line))).toMatchObject({
      make: 'scooter',
      model: '4-11 kW',
      year: 2020,
    });
  });
});

test.each([
  ['Toyota', 'Corolla LE Eco (2-Mode)', 'toyota', 'Corolla'],
  ['TOYOTA', 'Land Cruiser, MY18', 'toyota', 'Land Cruiser'],
  ['CITROEN', 'New Grand C4 Picasso', 'citroën', 'Grand C4 Picasso'],
  ['CHRYSLER JEEP', '09MY Dodge Nitro', 'dodge', 'Nitro'],
  ['BMW', '328i xDrive', 'bmw', '3 Series'],
  ['Mercedes-Benz', 'AMG E 63 S 4MATIC+', 'mercedes-benz', 'E-Class'],
  ['RENAULT', 'M\uFFFDgane Hatch', 'renault', 'Megane'],
])('%s %s is cleaned to %s %s', (publishedMake, publishedModel, make, model) => {
  expect(cleanNames(publishedMake, publishedModel)).toEqual({ make, model });
});

describe('compiling', () => {
  const createRating = (fields) => ({
    ...readVcaLine('TOYOTA,Corolla,1.6,1598,Petrol,6.4,44.1'),
    ...fields,
  });

  test('the versions of a vehicle become one record with a published figure', () => {
    const ratings = [6, 7.5, 6.4, 6.2].map((lPer100km) => createRating({ lPer100km }));
    expect(compileVehicleRecords(ratings)).toMatchObject([
      { make: 'toyota', model: 'Corolla', trim: '1.6', year: 2015, lPer100km: 6.4 },
    ]);
  });

  test('the figures of two sources are never mixed', () => {
    const ratings = [{}, {}, { source: 'nrcan', lPer100km: 7.5 }].map(createRating);
    expect(compileVehicleRecords(ratings)).toMatchObject([{ source: 'nrcan', lPer100km: 7.5 }]);
  });

  test('a hybrid is a separate engine', () => {
    const records = compileVehicleRecords([{}, { isHybrid: true }].map(createRating));
    expect(records.map(({ trim }) => trim)).toEqual(['1.6', '1.6 Hybrid']);
  });

  test('a model takes its most frequent spelling', () => {
    const models = ['Landcruiser', 'Land Cruiser', 'Land Cruiser V8'];
    const records = compileVehicleRecords(models.map((model) => createRating({ model })));
    expect(records).toMatchObject([{ model: 'Land Cruiser' }]);
  });
});
