// Imports point one way: screens → components → hooks → services → parsers, database and platform.

const path = require('node:path');

const forbidImports = (targets, sources, message) => ({
  target: targets.map((directory) => `./src/${directory}`),
  from: sources.map((directory) => `./src/${directory}`),
  message,
});

const VIEW_LAYERS = ['screens', 'components', 'hooks', 'store', 'navigation'];

const zones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'The release contains no development code.',
  },
  forbidImports(['components', 'hooks', 'store'], ['screens'], 'Only navigation imports screens.'),
  forbidImports(['services'], VIEW_LAYERS, 'Services know nothing of the views.'),
  forbidImports(
    ['parsers', 'database', 'platform', 'lib', 'constants'],
    [...VIEW_LAYERS, 'services'],
    'This layer sits below the services.',
  ),
  forbidImports(
    ['components/ui'],
    ['services', 'store', 'database', 'navigation'],
    'The UI kit holds no business rules.',
  ),
  forbidImports(VIEW_LAYERS, ['database'], 'Views reach the database through services.'),
  forbidImports(
    [...VIEW_LAYERS, 'services', 'parsers', 'database'],
    ['platform/phone', 'platform/imap'],
    'Only an entry point chooses adapters.',
  ),
  {
    target: ['./src/ads', './dev/ads.fake.tsx'],
    from: './src',
    except: ['./ads', './components/ui', './constants', './platform/ads.ts'],
    message: 'Ad code is given a slot id and can reach no document data.',
  },
  {
    target: './src/components/ui',
    from: './src/hooks',
    except: ['./useFormatters.ts', './useLanguage.ts'],
    message: 'Ad code imports the UI kit, which must not reach the services through a hook.',
  },
  forbidImports(
    [
      'screens/invoice',
      'screens/document-detail',
      'screens/signature',
      'screens/contacts/ContactDetailScreen.tsx',
      'components/invoice',
      'components/document-detail',
      'components/signature',
    ],
    ['components/ads'],
    'Ads appear on list screens only.',
  ),
];

const boundaryConfigs = [
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts', 'dev/ads.fake.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: path.join(__dirname, '../..'), zones }],
    },
  },
];

module.exports = { boundaryConfigs };
