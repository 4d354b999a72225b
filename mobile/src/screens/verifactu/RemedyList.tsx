import {canApplyRemedy, type RecordProblem, type Remedy, type SalesDocument} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Columns, ErrorNotice, StatusCard, Text} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useCorrectRecord} from '../../hooks/verifactu/useRecords.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {CancellationDialog} from '../documents/CancellationDialog.tsx';
import {AmendmentDialog} from './AmendmentDialog.tsx';

const MIN_CARD_WIDTH = 280;

export interface RemedyListProps {
  invoice: SalesDocument;
  problem: RecordProblem;
}

export function RemedyList({invoice, problem: {cause, record, remedies}}: RemedyListProps): ReactNode {
  const {t} = useTranslation('verifactu');
  const navigation = useAppNavigation();
  const {user} = useWorkspace();
  const {isReadOnly} = useSession();
  const correction = useCorrectRecord();
  const [openDialog, setOpenDialog] = useState<Remedy | null>(null);
  const isAboutRecipient = cause === 'recipientUnidentified' || cause === 'recipientNotInCensus' || cause === 'other';
  const editableRecipient = isAboutRecipient ? record.recipient : null;

  function applyRemedy(remedy: Remedy): void {
    if (remedy === 'rectify') {
      navigation.navigate('ReturnEntry', {
        documentId: invoice.id,
        reason: cause === 'recipientUnidentified' ? 'wrongData' : undefined,
      });
    } else if (remedy === 'cancel' || (remedy === 'amend' && editableRecipient)) {
      setOpenDialog(remedy);
    } else {
      correction.mutate({invoiceId: invoice.id, remedy});
    }
  }

  return (
    <>
      <ErrorNotice error={correction.error} />
      <Columns minColumnWidth={MIN_CARD_WIDTH}>
        {remedies.map((remedy, index) => (
          <StatusCard key={remedy} title={t(`remedies.${remedy}.title`)}>
            <Text>{t(`remedies.${remedy}.message`)}</Text>
            {canApplyRemedy(user, remedy, invoice) ? (
              <Button
                variant={index === 0 ? 'primary' : 'outlined'}
                label={t(`remedies.${remedy}.action`)}
                disabled={isReadOnly || correction.isPending}
                onPress={() => applyRemedy(remedy)}
              />
            ) : (
              <Text variant="caption" color="secondaryText">
                {t(remedy === 'amend' || remedy === 'rectify' ? 'correction.authorOnly' : 'correction.adminOnly')}
              </Text>
            )}
          </StatusCard>
        ))}
      </Columns>
      {openDialog === 'amend' && editableRecipient && (
        <AmendmentDialog invoiceId={invoice.id} recipient={editableRecipient} onDismiss={() => setOpenDialog(null)} />
      )}
      {openDialog === 'cancel' && <CancellationDialog documentId={invoice.id} onDismiss={() => setOpenDialog(null)} />}
    </>
  );
}
