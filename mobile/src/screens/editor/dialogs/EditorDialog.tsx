import type {ReactNode} from 'react';
import {CustomerDialog} from './CustomerDialog.tsx';
import {DeliveryDateDialog} from './DeliveryDateDialog.tsx';
import type {DialogRequest, DismissProps} from './dialogRequest.ts';
import {FailureDialog} from './FailureDialog.tsx';
import {LineDialog} from './LineDialog.tsx';
import {NotesDialog} from './NotesDialog.tsx';
import {RecipientDialog} from './RecipientDialog.tsx';
import {ScanProductsDialog} from './ScanProductsDialog.tsx';
import {SignatureDialog} from './SignatureDialog.tsx';

const DIALOGS = {
  customer: CustomerDialog,
  deliveryDate: DeliveryDateDialog,
  notes: NotesDialog,
  recipient: RecipientDialog,
  scanner: ScanProductsDialog,
  signature: SignatureDialog,
};

export function EditorDialog({request, onDismiss}: DismissProps & {request: DialogRequest}): ReactNode {
  if (request.name === 'line') {
    return <LineDialog line={request.line} item={request.item} onDismiss={onDismiss} />;
  }
  if (request.name === 'failure') {
    return <FailureDialog title={request.title} error={request.error} onDismiss={onDismiss} />;
  }
  const RequestedDialog = DIALOGS[request.name];
  return <RequestedDialog onDismiss={onDismiss} />;
}
