import type {DateRange} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../dialogs/Dialog.tsx';
import {DateField} from '../fields/DateField.tsx';
import {Columns} from '../layout/Columns.tsx';

export interface DateRangeDialogProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
  onDismiss(): void;
}

export function DateRangeDialog({initialRange, onApply, onDismiss}: DateRangeDialogProps): ReactNode {
  const {t} = useTranslation();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [chosenEndDate, setChosenEndDate] = useState(initialRange.endDate);
  const endDate = chosenEndDate < startDate ? startDate : chosenEndDate;

  function applyRange(): void {
    onDismiss();
    onApply({startDate, endDate});
  }

  return (
    <Dialog
      title={t('period.custom')}
      onDismiss={onDismiss}
      actions={[{label: t('actions.apply'), onPress: applyRange}]}>
      <Columns>
        <DateField label={t('period.startDate')} value={startDate} onChange={setStartDate} />
        <DateField label={t('period.endDate')} value={endDate} minimumDate={startDate} onChange={setChosenEndDate} />
      </Columns>
    </Dialog>
  );
}
