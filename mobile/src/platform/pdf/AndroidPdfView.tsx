import type {ReactElement} from 'react';
import {WebView, type WebViewMessageEvent} from 'react-native-webview';

import type {PdfViewProps} from '../types.ts';

/** Gradle's buildPdfViewer task generates it from pdfViewer.html and pdf.js. */
const VIEWER_SOURCE = {uri: 'file:///android_asset/pdfViewer.html'};

/** Android's WebView has no PDF support, so a bundled page draws the file with pdf.js. */
export function AndroidPdfView({pdfBase64, accessibilityLabel, onError}: PdfViewProps): ReactElement {
  function handleMessage(event: WebViewMessageEvent): void {
    if (event.nativeEvent.data === 'error') {
      onError();
    }
  }

  return (
    <WebView
      // injectedJavaScript runs once per page load, so another PDF needs a new WebView.
      key={pdfBase64}
      accessibilityLabel={accessibilityLabel}
      source={VIEWER_SOURCE}
      originWhitelist={['file://']}
      injectedJavaScript={`showPdf(${JSON.stringify(pdfBase64)}); true;`}
      nestedScrollEnabled
      onMessage={handleMessage}
      onError={onError}
      onRenderProcessGone={onError}
    />
  );
}
