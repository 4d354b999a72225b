import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScrollBody} from '../../components/index.ts';
import {UnsavedDocumentNotice} from '../editor/UnsavedDocumentNotice.tsx';
import {SyncBanner} from '../sync/SyncBanner.tsx';
import {RecordWarnings} from '../verifactu/RecordWarnings.tsx';

export function TodayScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('tabs.Today')}>
      <ScrollBody>
        <SyncBanner />
        <RecordWarnings />
        <UnsavedDocumentNotice />
      </ScrollBody>
    </Screen>
  );
}
