// `*.test.ts`: domain rules, app services and the server, as ES modules in Node.
export default {
  testEnvironment: 'node',
  roots: ['domain/src', 'mobile/src', 'server/src', 'dev', 'benchmarks'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {'\\.ts$': ['babel-jest', {configFile: false, presets: ['@babel/preset-typescript']}]},
  testTimeout: 60_000,
};
