const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const APP = 'packages/mobile';
const TEST_FILES = ['**/*.test.*', `${APP}/test/**`];

// Metro does not remove unused exports, so an index import would bundle the whole package.
const INDEX_IMPORTS = {
  regex: '^(lucide-react-native(/icons)?|date-fns(/locale)?|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import each icon, function and font by its own path.',
};

const TEXT_PROPS =
  /^(accessibility(Hint|Label)|aria-(label|valuetext)|caption|description|explanation|label|message|placeholder|subtitle|text|title)$/;
const TEXT_PARENT = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${TEXT_PROPS}])`;
const WORDS = ':matches(JSXText, Literal[raw=/^\\W/])[value=/[A-Za-z]{2}/]';
const LITERAL_TEXT_SELECTORS = [
  `${TEXT_PARENT} > ${WORDS}`,
  `${TEXT_PARENT} > JSXExpressionContainer > ${WORDS}`,
  `${TEXT_PARENT} > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  `${TEXT_PARENT} > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=/[A-Za-z]{2}/]`,
];

/** Matches an import from one of `directories`, by alias or by relative path. */
function createDirectoryPattern(directories, message) {
  return { regex: `^(@/|(\\.\\./)+)(components/)?(${directories.join('|')})(/|$)`, message };
}

/** Returns the rules for product code in `directory`, which may not import `higherLayers`. */
function restrictLayer(directory, higherLayers, ...otherPatterns) {
  const patterns = [
    INDEX_IMPORTS,
    createDirectoryPattern(['dev', 'e2e', 'test'], 'An entry point hands stand-ins to the app.'),
    createDirectoryPattern(
      ['app', ...higherLayers],
      'Imports point one way: app → features → shared, layout, ui → hooks, store → lib.',
    ),
    ...otherPatterns,
  ];
  return {
    files: [`${APP}/${directory}/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'e2e/output/',
    'packages/server/',
    `${APP}/{android,ios}/`,
    `${APP}/lib/api/schema.d.ts`,
  ]),
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP}/**`, 'dev/**'].map((directory) => `${directory}/*.{ts,tsx}`),
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development-only code belongs in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Text that users see or hear comes from the i18n catalogs.',
        })),
      ],
    },
  },
  restrictLayer('**', []),
  restrictLayer('components/{shared,layout}/**', ['features']),
  restrictLayer('components/ui/**', ['features', 'shared', 'layout']),
  restrictLayer('{hooks,store,services,i18n}/**', ['components']),
  restrictLayer('lib/**', ['components', 'hooks', 'store'], {
    regex: '^react$',
    message: 'lib/ holds no React code.',
  }),
);
