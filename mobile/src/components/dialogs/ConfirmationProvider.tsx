import {createContext, useCallback, useContext, useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../basics/Text.tsx';
import {Dialog} from './Dialog.tsx';
import {ModalSlot, ModalSlotContext} from './ModalSlot.tsx';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  /** The slots that were mounted when the confirmation was requested and still are, outermost first. */
  slotIds: string[];
  resolve(isConfirmed: boolean): void;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to true if they confirm. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm requires a ConfirmationProvider ancestor');
  }
  return confirm;
}

function ConfirmationDialog({
  confirmation,
  onAnswer,
}: {
  confirmation: Confirmation;
  onAnswer(isConfirmed: boolean): void;
}): ReactNode {
  const {t} = useTranslation();
  const {title, message, confirmLabel, cancelLabel = t('actions.cancel'), isDestructive} = confirmation;
  return (
    <Dialog
      title={title}
      onDismiss={() => onAnswer(false)}
      actions={[
        {label: cancelLabel, variant: 'outlined', onPress: () => onAnswer(false)},
        {label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: () => onAnswer(true)},
      ]}>
      <Text>{message}</Text>
    </Dialog>
  );
}

export function ConfirmationProvider({children}: PropsWithChildren): ReactNode {
  const slotIdsRef = useRef(new Set<string>());
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const confirm = useCallback<Confirm>(
    confirmation => new Promise(resolve => setPending({...confirmation, slotIds: [...slotIdsRef.current], resolve})),
    [],
  );

  const registerSlot = useCallback((slotId: string) => {
    slotIdsRef.current.add(slotId);
    return () => {
      slotIdsRef.current.delete(slotId);
      setPending(current => current && {...current, slotIds: current.slotIds.filter(id => id !== slotId)});
    };
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  const content = pending && {
    slotId: pending.slotIds.at(-1),
    element: <ConfirmationDialog confirmation={pending} onAnswer={handleAnswer} />,
  };
  return (
    <ConfirmContext value={confirm}>
      <ModalSlotContext value={{registerSlot, content}}>
        <ModalSlot />
        {children}
      </ModalSlotContext>
    </ConfirmContext>
  );
}
