import {createId} from '@trajin/domain';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {WebView} from 'react-native-webview';

import {writeCacheFile} from '../files/cacheFile.ts';
import type {PdfViewProps} from '../types.ts';

function PdfFileView({pdfBase64, accessibilityLabel, onError}: PdfViewProps): ReactElement | null {
  const [fileUri, setFileUri] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const pendingFile = writeCacheFile(`${createId()}.pdf`, pdfBase64);
    pendingFile.then(file => setFileUri(file.uri)).catch(() => reportError());
    return () => {
      // A failed write is reported above, and the OS evicts a file that cannot be removed.
      pendingFile.then(file => file.remove()).catch(() => undefined);
    };
  }, [pdfBase64]);

  if (!fileUri) {
    return null;
  }
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{uri: fileUri}}
      originWhitelist={['file://']}
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

/** WKWebView draws PDFs itself. It needs a file, because react-native-webview cannot load a `data:` URI on iOS. */
export function IosPdfView(props: PdfViewProps): ReactElement {
  // The key discards the previous PDF while the next one is being written.
  return <PdfFileView key={props.pdfBase64} {...props} />;
}
