import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, QueryState, ScrollBody, useColors} from '../../components/index.ts';
import {TWO_PANE_MIN_WIDTH} from '../../constants/spacing.ts';
import {usePlatform} from '../../hooks/core/index.ts';
import type {PdfQuery} from '../../hooks/printing/usePdf.ts';

export interface PdfPaneProps {
  query: PdfQuery;
}

export function PdfPane({query}: PdfPaneProps): ReactNode {
  const {t} = useTranslation('printing');
  const {PdfView} = usePlatform();
  const colors = useColors();
  const [canDraw, setCanDraw] = useState(true);
  const handleDrawError = useCallback(() => setCanDraw(false), []);
  if (!canDraw) {
    return (
      <ScrollBody>
        <EmptyState icon="file-pdf-box" title={t('preview.cannotDraw')} message={t('preview.cannotDrawHint')} />
      </ScrollBody>
    );
  }
  return (
    <View style={[styles.pane, {backgroundColor: colors.neutralSurface}]}>
      <View style={styles.page}>
        <QueryState query={query}>
          {file => (
            <PdfView pdfBase64={file.base64} accessibilityLabel={t('preview.pdfLabel')} onError={handleDrawError} />
          )}
        </QueryState>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  page: {flex: 1, width: '100%', maxWidth: TWO_PANE_MIN_WIDTH, alignSelf: 'center'},
});
