import {fireEvent, render, screen} from '@testing-library/react-native';

import {AndroidPdfView} from './AndroidPdfView.tsx';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

test('passes the PDF to the viewer page', async () => {
  await render(<AndroidPdfView pdfBase64="JVBERg==" accessibilityLabel="Invoice" />);

  expect(screen.getByLabelText('Invoice')).toHaveProp('injectedJavaScript', 'showPdf("JVBERg=="); true;');
});

test.each([
  ['the viewer page cannot draw the PDF', 'message', {data: 'error'}],
  ['the WebView process ends', 'renderProcessGone', {didCrash: true}],
])('reports an error when %s', async (_cause, eventName, nativeEvent) => {
  const onError = jest.fn();
  await render(<AndroidPdfView pdfBase64="JVBERg==" accessibilityLabel="Invoice" onError={onError} />);

  await fireEvent(screen.getByLabelText('Invoice'), eventName, {nativeEvent});

  expect(onError).toHaveBeenCalledTimes(1);
});
