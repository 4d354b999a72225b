import {DomainError} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DetailRow,
  ExpandableList,
  Notice,
  QueryState,
  Section,
  SectionHeading,
  Text,
} from '../../components/index.ts';
import {useQuarantinedItem, type ReviewedItem} from '../../hooks/team/useAlerts.ts';
import {translateErrorCode} from '../../i18n/translateError.ts';
import {useFormat} from '../../i18n/useFormat.ts';

/** A payload can be megabytes long, which one text view cannot lay out. */
const MAX_SHOWN_LENGTH = 20_000;

export interface QuarantinedContentProps {
  itemId: string;
}

export function QuarantinedContent({itemId}: QuarantinedContentProps): ReactNode {
  const {t} = useTranslation('team');
  const query = useQuarantinedItem(itemId);
  const isAcceptedSince = query.error instanceof DomainError && query.error.code === 'notFound';
  return (
    <>
      <SectionHeading icon="file-search-outline" title={t('quarantine.heading')} />
      <Section>
        {isAcceptedSince ? (
          <Notice tone="success" message={t('quarantine.acceptedSince')} />
        ) : (
          <QueryState query={query}>{item => <ItemDetails item={item} />}</QueryState>
        )}
      </Section>
    </>
  );
}

function ItemDetails({item}: {item: ReviewedItem}): ReactNode {
  const {t} = useTranslation(['team', 'sync']);
  const {formatAmount, formatDateTime, formatQuantity} = useFormat();
  const [isPayloadShown, setIsPayloadShown] = useState(false);
  const {document, payment} = item.summary;
  const amount = document?.grossTotal ?? payment?.amount;
  return (
    <>
      <Notice tone="error" message={translateErrorCode(item.errorCode)} />
      <DetailRow label={t('quarantine.type')} value={t(`sync:entities.${item.entity}`)} />
      <DetailRow label={t('quarantine.number')} value={document?.number ?? null} />
      <DetailRow label={t('quarantine.customer')} value={document?.recipient?.name ?? null} />
      <DetailRow label={t('quarantine.user')} value={item.userName} />
      <DetailRow label={t('quarantine.device')} value={item.subSeries} />
      <DetailRow label={t('quarantine.receivedAt')} value={formatDateTime(item.receivedAt)} />
      <ExpandableList
        rows={document?.lines ?? []}
        renderRow={(line, index) => (
          <DetailRow key={index} label={line.description} value={`× ${formatQuantity(line.qty)}`} />
        )}
      />
      <DetailRow isTotal label={t('quarantine.amount')} value={amount ? formatAmount(amount) : null} />
      {isPayloadShown ? (
        <Text selectable variant="caption" color="secondaryText">
          {`${item.error}\n\n${item.payload.slice(0, MAX_SHOWN_LENGTH)}`}
        </Text>
      ) : (
        <Button variant="text" label={t('quarantine.showPayload')} onPress={() => setIsPayloadShown(true)} />
      )}
    </>
  );
}
