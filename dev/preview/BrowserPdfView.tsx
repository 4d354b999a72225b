import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import type {PdfViewProps} from '../../mobile/src/platform/types.ts';

const CONTAINER_STYLE = {flex: '1 1 0', minHeight: 0, overflow: 'auto', padding: 8, background: '#545e64'};

export function BrowserPdfView({pdfBase64, accessibilityLabel, onError}: PdfViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent((error: unknown) => {
    console.error(error);
    onError();
  });

  useEffect(() => {
    const container = containerRef.current;
    container?.setAttribute('aria-busy', 'true');
    import('./drawPdfPages.ts')
      .then(({drawPdfPages}) => drawPdfPages(pdfBase64))
      .then(canvases => container?.replaceChildren(...canvases))
      .catch(error => reportError(error))
      .finally(() => container?.removeAttribute('aria-busy'));
  }, [pdfBase64]);

  return <div ref={containerRef} role="img" aria-label={accessibilityLabel} style={CONTAINER_STYLE} />;
}
