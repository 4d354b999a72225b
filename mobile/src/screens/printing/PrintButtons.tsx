import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/index.ts';
import type {PrintTarget} from '../../services/printouts/printout.ts';
import {usePrintActions} from './usePrintActions.ts';

export interface PrintButtonsProps {
  target: PrintTarget;
}

export function PrintButtons({target}: PrintButtonsProps): ReactNode {
  const {t} = useTranslation();
  const {print, share, isPrinting, isSharing} = usePrintActions();
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="share-variant-outline"
        label={t('actions.share')}
        isLoading={isSharing}
        onPress={() => share(target)}
      />
      <Button
        variant="secondary"
        icon="printer-outline"
        label={t('actions.print')}
        isLoading={isPrinting}
        onPress={() => print(target)}
      />
    </ButtonRow>
  );
}
