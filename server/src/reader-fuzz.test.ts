import { LITRES_LIMITS } from '@fuel-card/domain/fuel';
import { parsePhone } from '@fuel-card/domain/phone';
import { MAX_AMOUNT_UV, parseAmount, parseDecimal } from '@fuel-card/domain/typed-numbers';
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import {
  createMutatedText,
  FUZZ_SCALE,
  FUZZ_SEED,
  hostileText,
} from '../testing/fuzz/hostile-values.ts';
import { createDecimalParser, parseAmountCell } from './documents/import/cells.ts';
import { createDayParser } from './documents/import/date-cells.ts';
import { extractTable } from './documents/import/extract-table.ts';

const KNOWN_HEADERS = { reference: ['Reference'], amount: ['Amount'] };
const CSV = 'January\n\nReference;Amount\n"A;1";5 000,00\nB2;1.250\nTotal;6250\n';
const WORKSHEET = `<worksheet><sheetData>
<row r="1"><c r="A1" t="str"><v>Reference</v></c><c r="B1" t="str"><v>Amount</v></c></row>
<row r="2"><c r="A2" t="str"><v>Payment of the tenth of January</v></c><c r="B2"><v>5000</v></c></row>
</sheetData></worksheet>`;
const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function createWorkbook(worksheet) {
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': worksheet,
  };
  const entries = Object.entries(files).map(([path, xml]) => [
    path,
    new Uint8Array(Buffer.from(xml)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

function drawSamples(arbitrary, sampleCount) {
  return fc.sample(arbitrary, { seed: FUZZ_SEED, numRuns: sampleCount * FUZZ_SCALE });
}

/** The values that `parse` accepts, among hostile inputs and mutations of `examples`. */
async function listAcceptedValues(parse, examples, extraInput = hostileText) {
  const input = fc.oneof(hostileText, extraInput, ...examples.map(createMutatedText));
  const accepted = (await drawSamples(input, 2_000))
    .map((sample) => parse(sample))
    .filter(({ isValid }) => isValid);
  expect(accepted).not.toHaveLength(0);
  return accepted.map(({ value }) => value);
}

test('a typed amount is refused, or is a whole number within the limit', async () => {
  const amounts = await listAcceptedValues(parseAmount, ['10 000', '1.250.000']);
  const isInRange = (amount) => Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT_UV;
  expect(amounts.filter((amount) => !isInRange(amount))).toEqual([]);
});

test('typed litres are refused, or are a plain decimal within the limits', async () => {
  const litres = await listAcceptedValues(
    (text) => parseDecimal(text, LITRES_LIMITS),
    ['12,5', '1 200'],
  );
  expect(litres.filter((value) => !/^\d{1,5}(\.\d{1,3})?$/.test(value))).toEqual([]);
});

test('a typed phone number is refused, or is in E.164 and of an allowed country', async () => {
  const region = { country: 'BJ', allowedCountries: ['BJ'] };
  const examples = ['01 97 12 34 56', '+229 97123456'];
  const phones = await listAcceptedValues((text) => parsePhone(text, region), examples);
  expect(phones.filter((phone) => !/^\+22901\d{8}$/.test(phone))).toEqual([]);
});

test('an amount cell is refused, or is a safe integer', async () => {
  const parse = (cell) => parseAmountCell(cell, {});
  const amounts = await listAcceptedValues(parse, ['5 000,00 FCFA', '(1,250.00)'], fc.double());
  expect(amounts.filter((amount) => !Number.isSafeInteger(amount))).toEqual([]);
});

test('a decimal cell is refused, or is within its bounds', async () => {
  const parseLatitude = createDecimalParser({ min: -90, max: 90, decimalCount: 6 });
  const latitudes = await listAcceptedValues(
    (cell) => parseLatitude(cell, {}),
    ['-6,35'],
    fc.double(),
  );
  expect(latitudes.filter((latitude) => !(Math.abs(latitude) <= 90))).toEqual([]);
});

test('a date cell is refused, or is a calendar day', async () => {
  const parseDay = createDayParser({ firstDay: '2027-01-01', lastDay: '2027-01-31' });
  const examples = ['10/01/2027 14:05', '2027-01-10T09:00:00Z', '10 janv. 2027'];
  const days = await listAcceptedValues((cell) => parseDay(cell, {}), examples, fc.double());
  expect(days.filter((day) => new Date(day).toJSON()?.slice(0, 10) !== day)).toEqual([]);
});

const csvFile = fc
  .tuple(createMutatedText(CSV), fc.constantFrom('utf8', 'latin1', 'utf16le'))
  .map(([text, encoding]) => Buffer.from(text, encoding));

test.each([
  ['a damaged CSV file', csvFile],
  ['a damaged workbook', createMutatedText(WORKSHEET).map(createWorkbook)],
  ['a file of random bytes', fc.uint8Array({ size: 'large' }).map((bytes) => Buffer.from(bytes))],
])('%s is refused, or gives only text that PostgreSQL can store', async (_, file) => {
  // The parser process turns every exception into a refusal.
  const outcomes = await Promise.allSettled(
    (await drawSamples(file, 150)).map(async (bytes) =>
      extractTable({ bytes, knownHeaders: KNOWN_HEADERS }),
    ),
  );
  const texts = outcomes
    .filter(({ status }) => status === 'fulfilled')
    .flatMap(({ value: { layout, rowBatches } }) => [
      ...layout.columns.flatMap(({ name, examples }) => [name, ...examples]),
      ...[...rowBatches].flat().flatMap(({ cells }) => Object.values(cells)),
    ]);
  expect(texts).not.toHaveLength(0);
  expect(texts.filter((text) => /[\p{Cc}\p{Cs}]/u.test(text))).toEqual([]);
});
