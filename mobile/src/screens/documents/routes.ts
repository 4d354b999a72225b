import type {RectificationReason} from '@trajin/domain';
import type {ScreenTable} from '../../navigation/types.ts';
import {DocumentDetailScreen} from './DocumentDetailScreen.tsx';
import {DocumentListScreen} from './DocumentListScreen.tsx';
import {GroupedInvoicingScreen} from './GroupedInvoicingScreen.tsx';
import {ReturnEntryScreen} from './ReturnEntryScreen.tsx';

export type DocumentsParams = {
  DocumentList: {customerId?: string} | undefined;
  DocumentDetail: {documentId: string};
  ReturnEntry: {documentId: string; reason?: RectificationReason};
  GroupedInvoicing: undefined;
};

export const DOCUMENTS_SCREENS: ScreenTable<keyof DocumentsParams> = {
  DocumentDetail: DocumentDetailScreen,
  DocumentList: DocumentListScreen,
  GroupedInvoicing: GroupedInvoicingScreen,
  ReturnEntry: ReturnEntryScreen,
};
