import {HARMLESS_RESPONSE_CODES, type StoredInvoiceRecord} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {SUBMIT_STATUS_TONES} from './RecordBadge.tsx';

export interface RecordRowProps {
  record: StoredInvoiceRecord;
}

export function RecordRow({record}: RecordRowProps): ReactNode {
  const {t} = useTranslation(['verifactu', 'common']);
  const {formatDateTime} = useFormat();
  const {submitStatus, receiptCode, responseCode, responseMessage} = record;
  return (
    <ListRow
      title={t(`history.kinds.${record.kind}`)}
      details={[formatDateTime(record.generatedAt), receiptCode && t('history.receiptCode', {receiptCode})]}
      badge={{label: t(`common:submitStatuses.${submitStatus}`), tone: SUBMIT_STATUS_TONES[submitStatus]}}>
      {responseMessage !== null && (
        <Text variant="caption" color="secondaryText">
          {t('history.response', {responseCode, responseMessage})}
        </Text>
      )}
      {HARMLESS_RESPONSE_CODES.includes(responseCode) && <Text variant="caption">{t('history.noActionNeeded')}</Text>}
    </ListRow>
  );
}
