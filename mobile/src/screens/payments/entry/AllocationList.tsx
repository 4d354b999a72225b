import {getAllocatedAmount, isOverdue, isPositive, LIMITS, type OpenInvoice} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CheckboxRow,
  ExpandableList,
  Notice,
  NumberField,
  Section,
  SectionHeading,
  useColors,
  useLayout,
  type ButtonProps,
} from '../../../components/index.ts';
import {SPACING} from '../../../constants/spacing.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import type {Payer} from '../../../hooks/payments/usePayments.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import type {PaymentFormState} from './usePaymentForm.ts';

// At text scale 1.
const MIN_CHECKBOX_WIDTH = 180;
const FIELD_WIDTH = 116;

interface AllocationListProps {
  form: PaymentFormState;
  payer: Payer;
  /** The invoice that the screen was opened for. It is listed first, so that it shows without expanding the list. */
  invoiceId: string | undefined;
}

export function AllocationList({form, payer, invoiceId}: AllocationListProps): ReactNode {
  const {t} = useTranslation('payments');
  const {openInvoices} = payer;
  if (openInvoices.length === 0) {
    return (
      <Section>
        <Notice message={payer.customerId === null ? t('entry.nothingToCollect') : t('entry.noInvoices')} />
      </Section>
    );
  }

  function getHeadingAction(): ButtonProps {
    if (Object.keys(form.values.fixedAllocations).length > 0) {
      return {label: t('entry.resetAllocations'), onPress: () => form.setValues({fixedAllocations: {}})};
    }
    if (form.values.invoiceIds.length > 1) {
      return {label: t('entry.selectNone'), onPress: () => form.setValues({invoiceIds: []})};
    }
    const invoiceIds = openInvoices.slice(0, LIMITS.allocationsPerPayment).map(invoice => invoice.id);
    return {label: t('entry.selectAll'), onPress: () => form.setValues({invoiceIds})};
  }

  function renderHiddenSelection(hiddenInvoices: readonly OpenInvoice[]): ReactNode {
    const selectedIds = new Set(form.values.invoiceIds);
    const count = hiddenInvoices.filter(({id}) => selectedIds.has(id)).length;
    return count > 0 && <Notice isBanner message={t('entry.hiddenSelection', {count})} />;
  }

  const listedInvoices = [
    ...openInvoices.filter(({id}) => id === invoiceId),
    ...openInvoices.filter(({id}) => id !== invoiceId),
  ];
  return (
    <>
      <SectionHeading
        icon="file-document-outline"
        title={t('entry.invoices')}
        action={openInvoices.length > 1 ? getHeadingAction() : undefined}
      />
      <ExpandableList
        rows={listedInvoices}
        renderRow={invoice => <AllocationRow key={invoice.id} form={form} invoice={invoice} />}
        isAlwaysVisible={({id}) => id in form.values.fixedAllocations}
        renderHiddenSummary={renderHiddenSelection}
      />
    </>
  );
}

function AllocationRow({form, invoice}: {form: PaymentFormState; invoice: OpenInvoice}): ReactNode {
  const {t} = useTranslation('payments');
  const colors = useColors();
  const {fontScale} = useLayout();
  const {formatDecimalInput} = useFormat();
  const {today} = useWorkspace();
  const {invoiceIds, fixedAllocations} = form.values;
  const isSelected = invoiceIds.includes(invoice.id);
  const creditAmount = getAllocatedAmount(form.plan.creditAllocations, invoice.id);
  const details = [
    t('entry.open', {amount: invoice.openTotal}),
    invoice.dueDate && t(isOverdue(invoice, today) ? 'entry.overdue' : 'entry.due', {date: invoice.dueDate}),
    isPositive(creditAmount) && t('entry.fromCredit', {amount: creditAmount}),
  ];

  function toggleSelection(): void {
    form.setValues({invoiceIds: isSelected ? invoiceIds.filter(id => id !== invoice.id) : [...invoiceIds, invoice.id]});
  }

  return (
    <View style={[styles.row, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
      <View style={[styles.checkbox, {flexBasis: MIN_CHECKBOX_WIDTH * fontScale}]}>
        <CheckboxRow
          label={invoice.number}
          hint={details.filter(Boolean).join('\n')}
          value={isSelected}
          onChange={toggleSelection}
        />
      </View>
      {isSelected && (
        <View style={[styles.field, {width: FIELD_WIDTH * fontScale}]}>
          <NumberField
            label={t('entry.allocation')}
            aria-label={t('entry.allocationTo', {number: invoice.number})}
            value={
              fixedAllocations[invoice.id] ?? formatDecimalInput(getAllocatedAmount(form.plan.allocations, invoice.id))
            }
            onChange={text => form.setValues({fixedAllocations: {...fixedAllocations, [invoice.id]: text}})}
            error={form.getError(`fixedAllocations.${invoice.id}`)}
            suffix="€"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  checkbox: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
  field: {maxWidth: '100%', marginLeft: 'auto'},
});
