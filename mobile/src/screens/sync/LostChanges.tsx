import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, DetailRow, Text} from '../../components/index.ts';
import {translateErrorCode} from '../../i18n/translateError.ts';
import type {QueueEntry} from '../../services/sync/listQueueEntries.ts';
import {useFieldTexts} from './useFieldTexts.ts';

const MAX_SHOWN_CHANGES = 12;

/** The edit that lost a conflict, field by field beside the value that won. */
export function LostChanges({entry: {errorCode, lostChanges: changes}}: {entry: QueueEntry}): ReactNode {
  const {t} = useTranslation('sync');
  const {getFieldLabel, formatFieldValue} = useFieldTexts();
  return (
    <Card>
      <Text>{translateErrorCode(errorCode ?? 'editConflict')}</Text>
      {changes.slice(0, MAX_SHOWN_CHANGES).map(({subject, field, lostValue, currentValue}, index) => (
        <View key={index}>
          <Text variant="strong">{[subject, getFieldLabel(field)].filter(Boolean).join(' · ')}</Text>
          <DetailRow label={t('conflict.lostValue')} value={formatFieldValue(field, lostValue)} valueColor="warning" />
          <DetailRow label={t('conflict.currentValue')} value={formatFieldValue(field, currentValue)} />
        </View>
      ))}
      {changes.length > MAX_SHOWN_CHANGES && (
        <Text color="secondaryText">{t('queue.andMore', {count: changes.length - MAX_SHOWN_CHANGES})}</Text>
      )}
    </Card>
  );
}
