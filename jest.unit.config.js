// `*.test.ts`: domain rules, app services and the server, as ES modules in Node.
export default {
  testEnvironment: 'node',
  roots: ['domain/src', 'mobile/src', 'server/src', 'dev', 'benchmarks'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {'\\.ts$': ['babel-jest', {configFile: false, presets: ['@babel/preset-typescript']}]},
  testTimeout: 60_000,
  // Jest keeps the modules of every test file in memory, so a worker is replaced once it is this large.
  workerIdleMemoryLimit: '800MB',
};
