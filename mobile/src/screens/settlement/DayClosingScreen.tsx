import {
  calculateTakings,
  dayClosingInputSchema,
  isPositive,
  listStockCounts,
  subtractAmounts,
  type CountedProduct,
  type VanInventory,
} from '@trajin/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  ContextRow,
  FormBody,
  Notice,
  NumberField,
  parseAmount,
  parseText,
  QueryState,
  Screen,
  Section,
  SectionHeading,
  SwitchRow,
  TextField,
  useForm,
  type Form,
} from '../../components/index.ts';
import {useCloseDay, useDaySummary} from '../../hooks/settlement/useSettlements.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {DaySummary} from '../../services/settlement/closeDay.ts';
import {CashDifference} from './CashDifference.tsx';
import {CountDifferences} from './CountDifferences.tsx';
import {TakingsSummary} from './TakingsSummary.tsx';
import {VanCountDialog} from './VanCountDialog.tsx';

interface ClosingValues {
  countedCash: string;
  countsVan: boolean;
  /** Kept while `countsVan` is off, so that a stray tap on the switch loses no count. */
  countedProducts: CountedProduct[];
  unloadsVan: boolean;
  note: string;
}

export function DayClosingScreen(): ReactNode {
  const {t} = useTranslation('settlement');
  return (
    <Screen title={t('closing.title')}>
      <QueryState query={useDaySummary()}>{day => <ClosingForm day={day} />}</QueryState>
    </Screen>
  );
}

function ClosingForm({day}: {day: DaySummary}): ReactNode {
  const {t} = useTranslation(['settlement', 'common']);
  const {formatDateTime} = useFormat();
  const navigation = useAppNavigation();
  const closeMutation = useCloseDay();
  const takings = useMemo(() => calculateTakings(day.payments), [day.payments]);
  const initialValues: ClosingValues = {
    // Left blank when there is cash, so that it is counted and not just confirmed.
    countedCash: isPositive(takings.cash) ? '' : '0',
    countsVan: false,
    countedProducts: [],
    unloadsVan: false,
    note: '',
  };
  const form = useForm({
    initialValues,
    schema: dayClosingInputSchema,
    buildInput: values => ({
      countedCash: parseAmount(values.countedCash),
      countedProducts: values.countsVan ? values.countedProducts : null,
      unloadsVan: values.unloadsVan,
      note: parseText(values.note),
    }),
    async onSubmit(input) {
      const settlement = await closeMutation.mutateAsync(input);
      navigation.replace('SettlementDetail', {settlementId: settlement.id});
    },
  });
  const countedCash = parseAmount(form.values.countedCash);
  const periodText = day.previousSettlementAt
    ? t('closing.since', {time: formatDateTime(day.previousSettlementAt)})
    : t('closing.firstClosing');
  return (
    <>
      <ContextRow icon="calendar-clock-outline" label={t('common:period.label')} value={periodText} />
      <FormBody form={form} submitLabel={t('closing.submit')} isSubmitDisabled={closeMutation.isSuccess}>
        {!day.isHistoryComplete && <Notice isBanner tone="warning" message={t('closing.incompleteHistory')} />}
        <TakingsSummary takings={takings} salesTotal={day.salesTotal} paymentCount={day.payments.length}>
          <NumberField
            label={t('countedCash')}
            hint={t('closing.countedCashHint')}
            suffix="€"
            {...form.bindField('countedCash')}
          />
          {v.is(dayClosingInputSchema.entries.countedCash, countedCash) && (
            <CashDifference amount={subtractAmounts(countedCash, takings.cash)} />
          )}
        </TakingsSummary>
        {day.van && <VanFields form={form} van={day.van} />}
        <Section>
          <TextField label={t('note')} multiline {...form.bindField('note')} />
        </Section>
      </FormBody>
    </>
  );
}

function VanFields({form, van}: {form: Form<ClosingValues>; van: VanInventory}): ReactNode {
  const {t} = useTranslation('settlement');
  const [isCounting, setIsCounting] = useState(false);
  const {countsVan, countedProducts} = form.values;
  const counts = useMemo(
    () => listStockCounts(van.expectedStock, countedProducts),
    [van.expectedStock, countedProducts],
  );

  function toggleCount(isEnabled: boolean): void {
    form.setValues({countsVan: isEnabled});
    setIsCounting(isEnabled);
  }

  return (
    <>
      <SectionHeading icon="truck-outline" title={t('van')} />
      <Section>
        <SwitchRow
          label={t('closing.countsVan')}
          hint={t('closing.countsVanHint')}
          value={countsVan}
          onChange={toggleCount}
        />
        <SwitchRow
          label={t('closing.unloadsVan')}
          hint={t('closing.unloadsVanHint')}
          {...form.bindField('unloadsVan')}
        />
      </Section>
      {countsVan && (
        <CountDifferences
          counts={counts}
          action={{label: t('closing.editCount'), onPress: () => setIsCounting(true)}}
        />
      )}
      {isCounting && (
        <VanCountDialog
          counts={counts}
          countedProducts={countedProducts}
          onChange={products => form.setValues({countedProducts: products})}
          onDismiss={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
