import {
  calculateRectificationExcess,
  getDisplayName,
  listRemainingLines,
  type DraftLine,
  type RectificationReason,
} from '@trajin/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ContextRow,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  QueryState,
  Screen,
  Stepper,
  TotalsFooter,
  useDiscardGuard,
  useForm,
  type Form,
} from '../../components/index.ts';
import {useConfirmReturn, useDocumentDetail} from '../../hooks/documents/useDocument.ts';
import {listLineNotes} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {ClosingFields, OpeningFields} from './ReturnFields.tsx';
import {
  buildReturnInput,
  calculateReturnTotals,
  createInitialValues,
  returnSchema,
  type ReturnValues,
} from './returnForm.ts';

/** Rectifies an invoice, or takes back goods of a delivery note that is not invoiced yet. */
export function ReturnEntryScreen({route}: ScreenProps<'ReturnEntry'>): ReactNode {
  const {documentId, reason = 'returnedGoods'} = route.params;
  const {t} = useTranslation('documents');
  const query = useDocumentDetail(documentId);
  return (
    <Screen title={t(query.data?.document.type === 'deliveryNote' ? 'actions.returnGoods' : 'returns.rectifyTitle')}>
      <QueryState query={query}>{source => <ReturnForm source={source} initialReason={reason} />}</QueryState>
    </Screen>
  );
}

function ReturnForm({source, initialReason}: {source: DocumentDetail; initialReason: RectificationReason}): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const confirmReturn = useConfirmReturn();
  const {document, state, actions} = source;
  const lines = useMemo(() => listRemainingLines(document, state), [document, state]);
  const form = useForm({
    initialValues: createInitialValues(source, initialReason),
    schema: returnSchema,
    buildInput: buildReturnInput,
    async onSubmit(input) {
      const {id} = await confirmReturn.mutateAsync({...input, documentId: document.id});
      navigation.replace('DocumentDetail', {documentId: id});
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  if (!actions.canRectify && !actions.canReturn && confirmReturn.isIdle) {
    return <EmptyState icon="file-cancel-outline" title={t('returns.unavailable')} />;
  }
  const totals = calculateReturnTotals(source, form.values);
  const customerName = document.recipient ? getDisplayName(document.recipient) : t('common:walkInCustomer');
  const errorMessage = form.getError('quantities') ?? form.errorMessage;
  return (
    <>
      <ContextRow
        icon="file-document-outline"
        label={t('detail.title')}
        value={`${document.number} · ${customerName}`}
      />
      <PagedList
        query={{rows: lines}}
        getKey={line => line.id}
        renderRow={line => <ReturnLineRow line={line} form={form} />}
        empty={{icon: 'check', title: t('returns.nothingLeft')}}
        header={<OpeningFields form={form} source={document} />}
        footer={
          <ClosingFields
            form={form}
            source={document}
            excessAmount={calculateRectificationExcess(state, totals.grossTotal)}
          />
        }
      />
      {errorMessage ? <Notice isBanner tone="error" message={errorMessage} /> : null}
      <TotalsFooter totals={totals} territory={document.issuer.territory}>
        <Button
          variant="confirm"
          label={t(document.type === 'invoice' ? 'returns.issueRectification' : 'returns.issueReturnNote')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </TotalsFooter>
    </>
  );
}

function ReturnLineRow({line, form}: {line: DraftLine; form: Form<ReturnValues>}): ReactNode {
  const {t} = useTranslation('documents');
  const {language, formatQuantity, formatUnitPrice} = useFormat();
  const {id, description, qty, unit, unitPrice} = line;
  const {isPartial, quantities} = form.values;
  return (
    <ListRow
      title={description}
      amount={isPartial ? undefined : `${formatQuantity(qty)} ${unit}`}
      details={[
        isPartial && t('returns.available', {qty, unit}),
        formatUnitPrice(unitPrice),
        ...listLineNotes(line, language),
      ]}
      trailing={
        isPartial && (
          <Stepper
            label={t('returns.quantity', {description})}
            value={quantities[id] ?? '0'}
            maximum={qty}
            onChange={returnedQty => form.setValues({quantities: {...quantities, [id]: returnedQty}})}
          />
        )
      }
    />
  );
}
