import {addDays} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, DateField, Dialog} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useEditor, useEditorState} from '../../../hooks/editor/useEditor.ts';
import type {DismissProps} from './dialogRequest.ts';

export function DeliveryDateDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation('editor');
  const {today} = useWorkspace();
  const editor = useEditor();
  const currentDate = useEditorState(state => state.content.deliveryDate);

  function selectDate(deliveryDate: string | null): void {
    editor.setDetails({deliveryDate});
    onDismiss();
  }

  return (
    <Dialog title={t('delivery.date')} onDismiss={onDismiss}>
      <ButtonRow>
        <Button variant="outlined" label={t('delivery.today')} onPress={() => selectDate(today)} />
        <Button variant="outlined" label={t('delivery.tomorrow')} onPress={() => selectDate(addDays(today, 1))} />
      </ButtonRow>
      <DateField
        label={t('delivery.otherDay')}
        value={currentDate}
        minimumDate={today}
        onChange={selectDate}
        onClear={() => selectDate(null)}
      />
    </Dialog>
  );
}
