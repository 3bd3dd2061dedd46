import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import {
  createMutatedText,
  FUZZ_SCALE,
  FUZZ_SEED,
  hostileBody,
  hostileValue,
} from './hostile-values.ts';

const SAMPLES_PER_FIELD = 2;
/** Each valid upload starts a parser process. The file readers have their own fuzz. */
const UPLOAD_SAMPLE_COUNT = 1;

export function listOperations(openApiDocument) {
  return Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      callerKinds: operation['x-callers'],
      parameters: operation.parameters.filter((parameter) => parameter.in !== 'header'),
      bodySchema: operation.requestBody?.content['application/json'].schema,
    })),
  );
}

/** Any value that a scalar's schema allows, which favours its bounds. */
function createConformingScalar(schema) {
  const [type] = [schema.type].flat();
  const { minimum: min = -1e9, maximum: max = 1e9, minLength, maxLength = 100 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === 'boolean') return fc.boolean();
  if (type === 'number') return fc.double({ min, max, noNaN: true });
  if (type === 'integer') {
    return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max: Math.min(max, min + 2e3) }));
  }
  if (schema.format === 'uuid') return fc.uuid();
  // joi also lists the patterns that a value must not match. Those have no anchor.
  if (schema.pattern?.startsWith('^')) return fc.stringMatching(new RegExp(schema.pattern, 'u'));
  return fc.oneof(fc.string({ minLength, maxLength }), fc.constant('é'.repeat(maxLength)));
}

function createConformingValue(schema, name, getExamples) {
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map((option) => createValue(option, name, getExamples)));
  }
  if (schema.properties) return createObject(schema, getExamples);
  if (!schema.items) return createConformingScalar(schema);
  return fc.array(createValue(schema.items, name, getExamples), { minLength: 1, maxLength: 2 });
}

/** Most values are realistic, so that the few hostile ones get past the other fields' validation. */
function createValue(schema, name, getExamples) {
  const conforming = createConformingValue(schema, name, getExamples);
  const examples = schema.items || schema.enum ? [] : getExamples(name);
  const realistic = examples.length > 0 ? fc.constantFrom(...examples) : conforming;
  const mutated = realistic.chain((value) =>
    typeof value === 'string' ? createMutatedText(value) : conforming,
  );
  return fc.oneof({ weight: 9, arbitrary: realistic }, conforming, mutated, hostileValue);
}

function createObject({ properties, required = [] }, getExamples) {
  const fields = mapValues(properties, (schema, name) => {
    const value = createValue(schema, name, getExamples);
    return required.includes(name) ? value : fc.oneof(value, fc.constant(undefined));
  });
  return fc.record(fields);
}

function encodeParameter(value) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

function buildTarget(path, parameterValues) {
  const query = Object.entries(parameterValues)
    .filter(([name, value]) => value !== undefined && !path.includes(`{${name}}`))
    // A valid `wait` would hold a long poll open.
    .filter(
      ([name, value]) => name !== 'wait' || !(Number.parseFloat(encodeParameter(value)) <= 30),
    )
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const filledPath = path.replace(/{(\w+)}/g, (_, name) => encodeParameter(parameterValues[name]));
  return `${filledPath}?${query.join('&')}`;
}

function createBody({ method, bodySchema }, getExamples) {
  if (method === 'GET') return fc.constant(undefined);
  if (!bodySchema) return hostileBody;
  const body = createObject(bodySchema, getExamples).map((fields) => JSON.stringify(fields));
  return fc.oneof({ weight: 12, arbitrary: body }, hostileBody);
}

/** `getExamples` returns the realistic values of a field, by its name. */
export function sampleRequests(operation, operationIndex, getExamples) {
  const { path, parameters, bodySchema, callerKinds } = operation;
  const parametersSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const request = fc.record({
    callerKind: fc.constantFrom(...callerKinds),
    target: createObject(parametersSchema, getExamples).map((values) => buildTarget(path, values)),
    body: createBody(operation, getExamples),
  });
  const bodyFields = Object.keys(bodySchema?.properties ?? {});
  const sampleCount = bodyFields.includes('file')
    ? UPLOAD_SAMPLE_COUNT
    : 1 + SAMPLES_PER_FIELD * (parameters.length + bodyFields.length);
  return fc.sample(request, {
    seed: FUZZ_SEED + operationIndex,
    numRuns: sampleCount * FUZZ_SCALE,
    plugins: [fc.unbiased()],
  });
}
