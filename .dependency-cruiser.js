// Within each list, a layer may import only the layers after it.
const SERVER_LAYERS = [
  'features',
  'monitoring',
  'wallet',
  'card',
  'access',
  'http',
  'operations',
  'ledger',
  'notices',
  'documents',
  'tables',
  'ports',
  'platform',
];
const MOBILE_LAYERS = ['routes', 'features', 'wallet', 'ui', 'platform'];
const TEST_FILES = '\\.test\\.tsx?$|/testing/';

function createLayerRules(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: 'imports-run-down-the-layers',
    severity: 'error',
    from: { path: `^${root}/${layer}/`, pathNot: TEST_FILES },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/` },
  }));
}

export default {
  forbidden: [
    ...createLayerRules('server/src', SERVER_LAYERS),
    ...createLayerRules('mobile/src', MOBILE_LAYERS),
    {
      name: 'no-import-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'features-are-independent',
      severity: 'error',
      from: { path: '^([^/]+)/src/features/([^/]+)/', pathNot: TEST_FILES },
      to: { path: '^$1/src/features/', pathNot: '^$1/src/features/$2/' },
    },
    {
      name: 'domain-imports-no-other-workspace',
      severity: 'error',
      from: { path: '^domain/' },
      to: { path: '^(client|server|mobile|terminal|back-office)/' },
    },
    {
      name: 'server-imports-no-client',
      severity: 'error',
      from: { path: '^server/', pathNot: TEST_FILES },
      to: { path: '^(client|mobile|terminal|back-office)/' },
    },
    {
      name: 'clients-import-only-server-types',
      severity: 'error',
      from: { path: '^(client|mobile|terminal|back-office)/', pathNot: TEST_FILES },
      to: { path: '^server/', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'only-tests-import-dev',
      severity: 'error',
      from: { pathNot: `^(dev|e2e|bench|faults)/|${TEST_FILES}` },
      to: { path: '^dev/' },
    },
    {
      name: 'only-the-entry-point-imports-native',
      severity: 'error',
      from: { pathNot: `^mobile/(index\\.ts$|src/native/)|${TEST_FILES}` },
      to: { path: '^mobile/src/native/' },
    },
  ],
  options: {
    parser: 'tsc',
    tsPreCompilationDeps: true,
    exclude: '(^|/)(node_modules|dist|\\.cache|\\.expo|vendor|test-results)/',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
