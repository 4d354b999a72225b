const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  'gifted-charts-core',
  'kysely',
  'uuid',
  'qr',
];

// `*.test.tsx`: components, screens and native adapters under the React Native preset.
export default {
  preset: '@react-native/jest-preset',
  roots: ['mobile/src'],
  testMatch: ['**/*.test.tsx'],
  transform: {
    // The React Native preset leaves import() to Metro.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: './mobile/babel.config.js', plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // FlashList's own setup gives lists a size, without which they draw no rows.
  setupFiles: ['@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['./dev/testing/renderSetup.ts'],
  testTimeout: 60_000,
  // Jest keeps the modules of every test file in memory, so a worker is replaced once it is this large.
  workerIdleMemoryLimit: '800MB',
};
