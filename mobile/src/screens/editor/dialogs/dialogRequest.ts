import type {DraftLine} from '@trajin/domain';
import {createContext, useContext} from 'react';
import type {CatalogItem} from '../../../services/editor/catalogItems.ts';

export type DialogRequest =
  | {name: 'customer' | 'deliveryDate' | 'notes' | 'recipient' | 'scanner' | 'signature'}
  | {name: 'line'; line: DraftLine; item?: CatalogItem}
  | {name: 'failure'; title: string; error: unknown};

export interface DismissProps {
  onDismiss(): void;
}

export const OpenDialogContext = createContext<(request: DialogRequest) => void>(() => {});

export function useOpenDialog(): (request: DialogRequest) => void {
  return useContext(OpenDialogContext);
}
