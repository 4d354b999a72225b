import {createContext, useContext, useEffect, useId, type ReactNode} from 'react';

interface ModalSlots {
  /** Returns the function that unregisters the slot. */
  registerSlot(slotId: string): () => void;
  content: {slotId: string | undefined; element: ReactNode} | null;
}

export const ModalSlotContext = createContext<ModalSlots>({registerSlot: () => () => {}, content: null});

/** Where a confirmation is mounted. iOS presents a second modal only if it is a descendant of the first. */
export function ModalSlot(): ReactNode {
  const slotId = useId();
  const {registerSlot, content} = useContext(ModalSlotContext);
  useEffect(() => registerSlot(slotId), [registerSlot, slotId]);
  return content?.slotId === slotId ? content.element : null;
}
