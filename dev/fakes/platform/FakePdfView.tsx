import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import type {PdfViewProps} from '../../../mobile/src/platform/types.ts';

export function FakePdfView({
  accessibilityLabel,
  onError,
  canDrawPdf,
}: PdfViewProps & {canDrawPdf: boolean}): ReactNode {
  useEffect(() => {
    if (!canDrawPdf) {
      onError();
    }
  }, [canDrawPdf, onError]);
  return <View accessible role="img" aria-label={accessibilityLabel} />;
}
