import {getPeriodRange, type DateRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {ContextRow} from '../rows/ContextRow.tsx';
import {DateRangeDialog} from './DateRangeDialog.tsx';
import {OptionPicker} from './OptionPicker.tsx';
import {listNamedPeriods} from './periods.ts';

export interface PeriodRowProps {
  /** Null means all dates. */
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** Adds the option "All dates". */
  onClear?(): void;
}

export function PeriodRow({value, onChange, onClear}: PeriodRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {today} = useWorkspace();
  const [openDialog, setOpenDialog] = useState<'periods' | 'dates' | null>(null);

  const periods = listNamedPeriods(today);
  const optionNames = [...(onClear ? ['all' as const] : []), ...periods.map(period => period.name), 'custom' as const];
  const selectedPeriod = periods.find(
    ({range}) => range.startDate === value?.startDate && range.endDate === value.endDate,
  );
  const selectedName = value === null ? 'all' : (selectedPeriod?.name ?? 'custom');
  const text =
    value && !selectedPeriod
      ? `${formatDate(value.startDate)} – ${formatDate(value.endDate)}`
      : t(`period.${selectedName}`);

  function selectOption(name: string): void {
    const period = periods.find(candidate => candidate.name === name);
    if (period) {
      onChange(period.range);
    } else if (name === 'all') {
      onClear?.();
    } else {
      setOpenDialog('dates');
    }
  }

  return (
    <>
      <ContextRow
        icon="calendar-blank-outline"
        label={t('period.label')}
        value={text}
        onPress={() => setOpenDialog('periods')}
      />
      {openDialog === 'periods' && (
        <OptionPicker<string>
          label={t('period.label')}
          options={optionNames.map(name => ({value: name, label: t(`period.${name}`)}))}
          value={selectedName}
          onChange={selectOption}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'dates' && (
        <DateRangeDialog
          initialRange={value ?? getPeriodRange(today, 'month')}
          onApply={onChange}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
