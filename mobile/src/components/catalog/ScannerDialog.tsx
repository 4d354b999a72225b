import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../hooks/core/index.ts';
import type {ScannerViewProps} from '../../platform/types.ts';
import {DialogFrame} from '../dialogs/DialogFrame.tsx';
import {EmptyState} from '../feedback/EmptyState.tsx';
import {ScrollBody} from '../layout/ScrollBody.tsx';

type CameraProblem = Parameters<ScannerViewProps['onUnavailable']>[0];

/** The children appear under the camera, for example the result of the latest scan. */
export interface ScannerDialogProps extends PropsWithChildren {
  /** The dialog keeps scanning until the caller unmounts it. */
  onScan(barcode: string): void;
  onDismiss(): void;
}

export function ScannerDialog({onScan, onDismiss, children}: ScannerDialogProps): ReactNode {
  const {t} = useTranslation('editor');
  const {ScannerView} = usePlatform();
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  return (
    <DialogFrame title={t('scanner.title')} onDismiss={onDismiss} isTall={problem === null}>
      {problem === null ? (
        <>
          <ScannerView onScan={onScan} onUnavailable={setProblem} />
          {children}
        </>
      ) : (
        <ScrollBody>
          <EmptyState icon="camera-off-outline" title={t(`scanner.${problem}`)} message={t(`scanner.${problem}Hint`)} />
        </ScrollBody>
      )}
    </DialogFrame>
  );
}
