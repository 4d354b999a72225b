import {isSimplifiedInvoice, type DocumentSummary} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import type {ListRowProps, StatusBadgeProps} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {getDocumentTitle} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {getDisplayStatus, type StatusFields} from './documentStatus.ts';

interface DocumentRows {
  getBadge(fields: StatusFields): StatusBadgeProps;
  getRowProps(summary: DocumentSummary): ListRowProps;
}

export function useDocumentRows(): DocumentRows {
  const {t} = useTranslation(['documents', 'common']);
  const {language, formatAmount, formatDate} = useFormat();
  const {today} = useWorkspace();

  function getBadge(fields: StatusFields): StatusBadgeProps {
    const {labelKey, tone} = getDisplayStatus(fields, today);
    return {label: t(labelKey), tone};
  }

  function getRowProps(summary: DocumentSummary): ListRowProps {
    const missingCustomerText = isSimplifiedInvoice(summary) ? t('common:walkInCustomer') : t('list.noCustomer');
    return {
      title: summary.customerName ?? missingCustomerText,
      amount: formatAmount(summary.grossTotal),
      details: [formatDate(summary.date), getDocumentTitle(summary, language), summary.number],
      badge: getBadge(summary),
    };
  }

  return {getBadge, getRowProps};
}
