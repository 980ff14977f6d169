const SHIPPED = ['./src', './App.tsx', './index.js', './server', './contract'];
const inApp = folders => folders.map(folder => `./src/${folder}`);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['artifacts', 'android', 'ios', 'vendor'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    // Imports run one way: navigation, screens, components and api, then theme, i18n and utils.
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: SHIPPED, from: ['./dev', './test', './bench'] },
          { target: ['./server', './contract'], from: './src' },
          { target: ['./src', './App.tsx', './contract'], from: './server' },
          { target: inApp(['navigation']), from: inApp(['phone']) },
          { target: inApp(['screens']), from: inApp(['phone', 'navigation']) },
          {
            target: inApp(['components', 'api']),
            from: inApp(['phone', 'navigation', 'screens']),
          },
          {
            target: inApp(['theme', 'i18n', 'utils']),
            from: inApp([
              'phone',
              'navigation',
              'screens',
              'components',
              'api',
            ]),
          },
        ],
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
        message: 'Use start and end, which follow the language.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: ['lucide-react-native', 'date-fns'].map(name => ({
              name,
              allowTypeImports: true,
              message: 'Import by deep path: the index adds megabytes.',
            })),
          },
        ],
      },
    },
  ],
};
