import {createBuildConfig} from './buildConfig.ts';

test('removes the trailing slash of the server URL', () => {
  const buildConfig = createBuildConfig({serverUrl: 'https://trajin.example/', isDebugBuild: false});

  expect(buildConfig.serverUrl).toBe('https://trajin.example');
});

test('accepts http in a debug build', () => {
  const buildConfig = createBuildConfig({serverUrl: 'http://localhost:3000', isDebugBuild: true});

  expect(buildConfig.serverUrl).toBe('http://localhost:3000');
});

test('rejects http in a release build', () => {
  expect(() => createBuildConfig({serverUrl: 'http://localhost:3000', isDebugBuild: false})).toThrow(
    'SERVER_URL must start with https://, got http://localhost:3000',
  );
});

test('names the file to edit when the server URL is missing', () => {
  expect(() => createBuildConfig({serverUrl: undefined, isDebugBuild: true})).toThrow('mobile/.env');
});
