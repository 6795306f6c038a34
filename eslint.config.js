const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const APP_SOURCES = ['./App.js', './components', './constants', './tools'];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      '**/.*/',
      'dev/dist/',
      'dev/public/',
      'tools/api/generated/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals['shared-node-browser'] },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'import/default': 'error',
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: [...APP_SOURCES, './index.js'], from: ['./dev', './test'] },
            { target: ['./tools', './constants'], from: './components' },
            { target: './constants', from: './tools' },
            { target: './tools/!(contexts)/**', from: './tools/contexts' },
            { target: ['./tools/api', './tools/database'], from: './tools/sync' },
            {
              target: ['./App.js', './components', './tools/!(native)/**'],
              from: './tools/native',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['dev/**', 'test/e2e/**', 'test/screenshots/**', 'server/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.config.js', '{__tests__,benchmarks,plugins,scripts,test}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
