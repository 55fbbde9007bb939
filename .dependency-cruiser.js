// Run-time imports point down this list. Directories in one entry share a layer.
const LAYERS = [
  'App\\.tsx',
  'navigation/',
  'screens/',
  'components/',
  'hooks/',
  'services/',
  'store/',
  'domain/',
  'theme/|config/|utils/',
  'types/',
];
const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: 'no-upward-import',
  severity: 'error',
  from: { path: `^src/(${layer})` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})`, dependencyTypesNot: ['type-only'] },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-unreachable-file',
      severity: 'error',
      from: { path: '^(index\\.ts|functions/src/index\\.ts|scripts/[^/]+\\.ts)$' },
      to: { path: '^src/', pathNot: '\\.d\\.ts$', reachable: false },
    },
    {
      name: 'no-development-code-in-production',
      severity: 'error',
      from: { path: '^(index\\.ts|src/|functions/|scripts/)' },
      to: { path: '^(dev|test|e2e|bench)/' },
    },
    {
      name: 'firebase-only-in-its-adapters',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/services/firebase/' },
      to: { path: 'node_modules/@?firebase/' },
    },
  ],
  options: {
    exclude: TEST_FILE,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
