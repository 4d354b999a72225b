import {
  calculateRectificationExcess,
  getDisplayName,
  leavesExcessFreeGoods,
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
  ScrollBody,
  Stepper,
  TotalsFooter,
  TwoPane,
  useDiscardGuard,
  useForm,
  useLayout,
  type Form,
} from '../../components/index.ts';
import {useConfirmReturn, useDocumentDetail} from '../../hooks/documents/useDocument.ts';
import {listLineNotes} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {FreeGoodsWarning} from '../editor/document/FreeGoodsWarning.tsx';
import {ReturnNotes, ReturnOptions} from './ReturnFields.tsx';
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
  const {isTwoPane} = useLayout();
  const confirmReturn = useConfirmReturn();
  const {document, state, debtState, actions} = source;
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
  const fieldProps = {form, source, excessAmount: calculateRectificationExcess(debtState, totals.grossTotal)};
  const fieldPane = isTwoPane && (
    <ScrollBody>
      <ReturnOptions {...fieldProps} />
      <ReturnNotes {...fieldProps} />
    </ScrollBody>
  );
  const linePane = (
    <>
      <PagedList
        query={{rows: lines}}
        getKey={line => line.id}
        renderRow={line => <ReturnLineRow line={line} lines={lines} form={form} />}
        empty={{icon: 'check', title: t('returns.nothingLeft')}}
        header={isTwoPane ? undefined : <ReturnOptions {...fieldProps} />}
        footer={isTwoPane ? undefined : <ReturnNotes {...fieldProps} />}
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
  return (
    <>
      <ContextRow
        icon="file-document-outline"
        label={t('detail.title')}
        value={`${document.number} · ${customerName}`}
      />
      <TwoPane left={fieldPane} right={linePane} singlePane="right" />
    </>
  );
}

interface ReturnLineRowProps {
  line: DraftLine;
  lines: DraftLine[];
  form: Form<ReturnValues>;
}

function ReturnLineRow({line, lines, form}: ReturnLineRowProps): ReactNode {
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
            label={description}
            value={quantities[id] ?? '0'}
            maximum={qty}
            onChange={returnedQty => form.setValues({quantities: {...quantities, [id]: returnedQty}})}
          />
        )
      }>
      {isPartial && leavesExcessFreeGoods(line, lines, quantities) && <FreeGoodsWarning />}
    </ListRow>
  );
}
