import { removeAccents } from '@fuel-card/domain/search-text';

type Rewrite = [pattern: RegExp, replacement: string];

const MAKE_REWRITES: Rewrite[] = [
  [/ (?:cars|motors?|group|lagonda|c\.v\.)(?: .*)?$/, ''],
  [/^citroen$/, 'citroën'],
  [/^rolls.royce.*/, 'rolls-royce'],
  [/^micro compact car.*/, 'smart'],
  [/^syuk.*/, 'ssangyong'],
  [/^london taxi company$/, 'lti'],
  [/^mg rover$/, 'rover'],
  [/^chrysler jeep$/, 'jeep'],
];

/** A group's files name the make at the start of the model. */
const MAKE_IN_MODEL = /^(?:chrysler|jeep|dodge|mg|mini|bentley|rolls-royce)\b/i;

const MODEL_PREFIXES = /^(?:(?:all[- ]new|new(?! yorker)|\d\dMY|vw|mcc|alfa|mercedes-amg|amg) )+/i;

/** Headings that some editions have in place of a model. */
const GENERIC_MODEL = /^(?:All Models|R?S Series|Four Wheel Drive)/i;

/** A model is its first word, unless it starts with one of these. */
const MULTI_WORD_MODELS = [
  '(?:Grand )?C[34] (?:Picasso|Cactus|Aircross|SpaceTourer)',
  '(?:Grande?|Silver|Mark|Model|Xedos|Plus|Space|Park|Trans|Town|Super|Aero) [a-z0-9-]+',
  '(?:Corolla|Yaris|Eclipse) Cross',
  '(?:Land|FJ|PT|Urban) Cruiser',
  '(?:Discovery|Bronco|Montero|Shogun) Sport',
  '(?:Transit|Tourneo) (?:Connect|Courier|Custom)',
  'Range Rover(?: Sport| Evoque| Velar)?',
  '\\d Series',
  '(?:Cargo|Window) Van',
  'M (?:Coupe|Roadster)',
  'Carrera GT',
  'City Express',
  'del Sol',
  'New Yorker',
  'Street Ka',
  'Crown Victoria',
  'Five Hundred',
  'Flying Spur',
  'Monte Carlo',
  'Santa (?:Fe|Cruz)',
  'Town & Country',
  'Vanden Plas',
  'Vel Satis',
  'Wagon R',
  'Xsara Picasso',
];

const MODEL_NAME = new RegExp(`^(?:(?:${MULTI_WORD_MODELS.join('|')})\\b|[^\\s,(/+]+)`, 'i');

/** Maps a maker's engine codes and trim names to the name by which its model is known. */
const MODEL_REWRITES: Partial<Record<string, Rewrite[]>> = {
  acura: [[/^\d\.\d/, '']],
  'alfa romeo': [[/^4 C/, '4C']],
  'aston martin': [[/^V\d+ /, '']],
  audi: [
    [/^(R?S) (\d|Q\d)/, '$1$2'],
    [/^A8L/, 'A8'],
  ],
  bmw: [
    [/^(?:M?(\d)\d\d|ActiveHybrid (\d)).*/, '$1$2 Series'],
    [/^ActiveHybrid /, ''],
    [/^(X\d)is/, '$1'],
  ],
  chevrolet: [[/^([GH])\d.*/, '$1-Series']],
  chrysler: [[/^PT .*/, 'PT Cruiser']],
  ds: [[/^(?:DS)?(\d)/, 'DS$1']],
  gmc: [[/^([GH])\d.*/, '$1-Series']],
  infiniti: [[/^(EX|FX|JX|[GIJM])\d.*/, '$1']],
  jaguar: [
    [/^'?([SX])'? Type/i, '$1-Type'],
    [/^(X[FJK])[-\dLR]\S*/, '$1'],
  ],
  kia: [[/^(?:pro_?)?cee'?d/i, 'Ceed']],
  lamborghini: [[/^Murciel\w+/i, 'Murcielago']],
  'land rover': [[/^(?=Evoque|Velar)/i, 'Range Rover ']],
  lexus: [[/^([A-Z]{2})\d.*/, '$1']],
  maserati: [[/^Coup.*/, 'Coupe']],
  mazda: [
    [/^(?:Mazda)?speed ?/i, ''],
    [/^([2356])\b/, 'Mazda$1'],
    [/^([MR]X)[- ]+/, '$1-'],
  ],
  'mercedes-benz': [
    [/^(ML?)\b.*/, 'ML'],
    [/^([A-Z])\b.*/, '$1-Class'],
    [/^([A-Z]{2,3})-.*/, '$1'],
  ],
  mg: [[/^(?=[\dF]\b)/, 'MG']],
  mini: [
    [/.*(Clubman|Countryman|Paceman).*/i, '$1'],
    [/^(?!Clubman|Countryman|Paceman).*/i, 'Cooper'],
  ],
  // A spreadsheet turned 4/4 into a date.
  morgan: [[/^(?:04-Apr|4\W4)/, '4-4']],
  nissan: [
    [/^K14 /, ''],
    [/^X[- ]*Trail/i, 'X-Trail'],
  ],
  porsche: [[/^Carrera(?! GT)/, '911']],
  smart: [
    [/^(?:City|Cabrio).*/i, 'fortwo'],
    [/^roadster.*/i, 'Roadster'],
  ],
  subaru: [[/^(?:B9|4D) /i, '']],
  toyota: [
    [/^RAV 4/i, 'RAV4'],
    [/^GR 86/, 'GR86'],
    [/^GR /, ''],
  ],
  volkswagen: [
    [/^City /, ''],
    [/^GTI/, 'Golf'],
    [/^T5\b/, 'Transporter'],
  ],
  volvo: [
    [/^S\/V40/, 'S40'],
    [/^([SV]70)R/, '$1'],
  ],
};

function applyRewrites(text: string, rewrites: Rewrite[] = []): string {
  return rewrites.reduce((result, rewrite) => result.replace(...rewrite), text);
}

/**
 * Reduces `TOYOTA` and `New Corolla LE Eco, MY2015` to `toyota` and `Corolla`.
 * `model` is empty when the row names none.
 */
export function cleanNames(
  publishedMake: string,
  publishedModel: string,
): { make: string; model: string } {
  // Some editions lost their accented letters to U+FFFD.
  const fullModel = removeAccents(
    publishedModel.replace(/(?<=Dobl)\uFFFD/i, 'o').replaceAll('\uFFFD', 'e'),
  )
    .replace(/\s+/g, ' ')
    .replace(MODEL_PREFIXES, '');
  const make = applyRewrites(
    (MAKE_IN_MODEL.exec(fullModel)?.[0] ?? publishedMake).toLowerCase(),
    MAKE_REWRITES,
  );
  const modelWithoutMake = fullModel
    .replace(new RegExp(`^${make}\\b(?:,.*| )?`, 'i'), '')
    .replace(MODEL_PREFIXES, '');
  if (GENERIC_MODEL.test(modelWithoutMake)) return { make, model: '' };
  const [model = ''] = MODEL_NAME.exec(applyRewrites(modelWithoutMake, MODEL_REWRITES[make])) ?? [];
  return { make, model };
}
