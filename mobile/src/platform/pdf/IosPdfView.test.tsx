import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {render, screen} from '@testing-library/react-native';

import {IosPdfView} from './IosPdfView.tsx';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

test('loads the PDF from a cache file', async () => {
  await render(<IosPdfView pdfBase64="JVBERg==" accessibilityLabel="Invoice" />);

  const [filePath, content] = writeFile.mock.lastCall;
  expect(content).toBe('JVBERg==');
  expect(screen.getByLabelText('Invoice')).toHaveProp('source', {uri: `file://${filePath}`});
});

test('deletes the cache file when it unmounts', async () => {
  const {unmount} = await render(<IosPdfView pdfBase64="JVBERg==" />);

  await unmount();

  expect(unlink).toHaveBeenLastCalledWith(writeFile.mock.lastCall[0]);
});

test('reports an error when the file cannot be written', async () => {
  const onError = jest.fn();
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await render(<IosPdfView pdfBase64="JVBERg==" onError={onError} />);

  expect(onError).toHaveBeenCalledTimes(1);
});
