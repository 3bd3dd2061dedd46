import { FUEL_TYPES, type FuelType } from '@fuel-card/domain/fuel';
import { removeAccents } from '@fuel-card/domain/search-text';
import type { BundledVehicleRecord, VehicleRecord } from '@fuel-card/domain/vehicle';
import MiniSearch, { type SearchResult } from 'minisearch';

export interface VehicleModel {
  make: string;
  model: string;
  /** Newest first. */
  records: VehicleRecord[];
}

export interface VehicleIndex {
  models: VehicleModel[];
  /** Best match first. A year, engine or fuel in `query` narrows each model's records. */
  search: (query: string) => VehicleModel[];
}

type RecordFilter = (record: VehicleRecord) => boolean;

interface TermMatches {
  term: string;
  /** The models whose name matches `term`, by their index. */
  nameMatches: Map<number, SearchResult>;
  detailFilter: RecordFilter | undefined;
}

interface ModelMatch {
  model: VehicleModel;
  exactTermCount: number;
  score: number;
}

/** Other names that people type for a make. */
const MAKE_ALIASES: Partial<Record<string, string>> = {
  motorbike: 'moto motorcycle',
  scooter: 'moto',
  vauxhall: 'opel',
  volkswagen: 'vw',
};

const FUEL_TERMS: Record<FuelType, string[]> = {
  petrol: ['petrol', 'essence'],
  diesel: ['diesel', 'gasoil', 'gazole'],
};

const MAX_QUERY_TERMS = 8;

/** Tried in order, so that an exact match is never listed among approximate ones. */
const MAX_EDIT_DISTANCES = [0, 1, 2];
const LETTERS_PER_EDIT = 3;
const MIN_FUZZY_TERM_LENGTH = 4;

/** Splits letters from numbers, so that `RAV4` and `RAV 4` give the same terms. */
function tokenize(text: string): string[] {
  const plainText = removeAccents(text)
    .toLowerCase()
    .replace(/\b(\d),(?=\d\b)/, '$1.');
  return plainText.match(/[a-z]+|\d+(?:\.\d)?/g) ?? [];
}

/** The compact form lets `crv` and `landcruiser` match. */
function buildSearchableName({ make, model }: VehicleModel): string {
  const compactModel = model.replace(/\W/g, '');
  const terms = tokenize(`${make} ${MAKE_ALIASES[make] ?? ''} ${model} ${compactModel}`);
  return [...new Set(terms)].join(' ');
}

function compareRecords(first: VehicleRecord, second: VehicleRecord): number {
  return second.year - first.year || parseFloat(first.trim) - parseFloat(second.trim);
}

/** Gives each model one record for every year. */
function groupByModel(records: BundledVehicleRecord[]): VehicleModel[] {
  const models: VehicleModel[] = [];
  let current: VehicleModel | undefined;
  for (const { lastYear, ...record } of records) {
    if (current?.make !== record.make || current.model !== record.model) {
      current = { make: record.make, model: record.model, records: [] };
      models.push(current);
    }
    for (let year = record.year; year <= (lastYear ?? record.year); year += 1) {
      current.records.push({ ...record, year });
    }
  }
  for (const model of models) model.records.sort(compareRecords);
  return models;
}

/**
 * Returns undefined for a term that cannot be a year, an engine or a fuel. It matches a prefix,
 * since the last term may be half typed.
 */
function createDetailFilter(term: string): RecordFilter | undefined {
  if (/^\d/.test(term)) {
    return ({ year, trim }) => trim.startsWith(term) || String(year).startsWith(term);
  }
  if ('hybride'.startsWith(term)) return ({ trim }) => trim.endsWith('Hybrid');
  const fuelType = FUEL_TYPES.find((type) =>
    FUEL_TERMS[type].some((word) => word.startsWith(term)),
  );
  return fuelType && ((record) => record.fuelType === fuelType);
}

/** Whole words rank first. Among equals, a model with more records is the more common one. */
function compareMatches(first: ModelMatch, second: ModelMatch): number {
  return (
    second.exactTermCount - first.exactTermCount ||
    second.model.records.length - first.model.records.length ||
    second.score - first.score
  );
}

/** Numbers and short words get no edit: 206 is not a typo for 306. */
function countAllowedEdits(term: string, maxEditDistance: number): number {
  if (term.length < MIN_FUZZY_TERM_LENGTH || /\d/.test(term)) return 0;
  return Math.min(maxEditDistance, Math.floor(term.length / LETTERS_PER_EDIT));
}

/** Each term must match either the model's name or a detail of the record. */
function matchModel(
  model: VehicleModel,
  modelIndex: number,
  allTermMatches: TermMatches[],
): ModelMatch | undefined {
  const match = { model, exactTermCount: 0, score: 0 };
  for (const { term, nameMatches, detailFilter } of allTermMatches) {
    const nameMatch = nameMatches.get(modelIndex);
    if (nameMatch) {
      match.score += nameMatch.score;
      if (nameMatch.terms.includes(term)) match.exactTermCount += 1;
      continue;
    }
    const records = detailFilter ? match.model.records.filter(detailFilter) : [];
    if (records.length === 0) return undefined;
    match.model = { ...model, records };
  }
  return match;
}

/** `sortedRecords` are by make, model and year. Only the models' names are indexed. */
export function createVehicleIndex(sortedRecords: BundledVehicleRecord[]): VehicleIndex {
  const models = groupByModel(sortedRecords);
  const nameIndex = new MiniSearch({ fields: ['name'], tokenize });
  nameIndex.addAll(models.map((model, id) => ({ id, name: buildSearchableName(model) })));

  function matchTerm(term: string, maxEditDistance: number): TermMatches {
    const fuzzy = countAllowedEdits(term, maxEditDistance);
    const results = nameIndex.search(term, { prefix: true, fuzzy });
    const nameMatches = new Map(results.map((result) => [result.id as number, result]));
    return { term, nameMatches, detailFilter: createDetailFilter(term) };
  }

  function findModels(terms: string[], maxEditDistance: number): VehicleModel[] {
    const allTermMatches: TermMatches[] = [];
    for (const term of terms) {
      const termMatches = matchTerm(term, maxEditDistance);
      // Skips the later terms, of which a half-typed one can match hundreds of names.
      if (termMatches.nameMatches.size === 0 && !termMatches.detailFilter) return [];
      allTermMatches.push(termMatches);
    }
    const modelIndexes = new Set(
      allTermMatches.flatMap(({ nameMatches }) => [...nameMatches.keys()]),
    );
    const matches = [...modelIndexes].flatMap(
      (index) => matchModel(models[index] as VehicleModel, index, allTermMatches) ?? [],
    );
    return matches.sort(compareMatches).map(({ model }) => model);
  }

  function search(query: string): VehicleModel[] {
    const terms = tokenize(query).slice(0, MAX_QUERY_TERMS);
    for (const maxEditDistance of MAX_EDIT_DISTANCES) {
      const matches = findModels(terms, maxEditDistance);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  return { models, search };
}
