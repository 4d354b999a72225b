import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {SettlementPane} from './SettlementPane.tsx';

export function SettlementDetailScreen({route, navigation}: ScreenProps<'SettlementDetail'>): ReactNode {
  const {t} = useTranslation('settlement');
  const {settlementId} = route.params;
  const openPdf = (): void => navigation.navigate('PdfPreview', {kind: 'settlement', id: settlementId});
  return (
    <Screen title={t('detail.title')} actions={[{icon: 'file-pdf-box', label: t('detail.viewPdf'), onPress: openPdf}]}>
      <SettlementPane settlementId={settlementId} />
    </Screen>
  );
}
