import {writeFile} from '@dr.pogodin/react-native-fs';

import {writeCacheFile} from './cacheFile.ts';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

test('keeps a file name with separators inside the cache directory', async () => {
  await writeCacheFile('../2027/1.pdf', 'JVBERg==');

  expect(writeFile).toHaveBeenLastCalledWith('/cache/exports/..-2027-1.pdf', 'JVBERg==', 'base64');
});

test('percent-encodes the file name in the URI', async () => {
  const cacheFile = await writeCacheFile('Albarán #1.pdf', 'JVBERg==');

  expect(cacheFile.uri).toBe('file:///cache/exports/Albar%C3%A1n%20%231.pdf');
});
