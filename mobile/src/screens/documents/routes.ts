import type {ScreenTable} from '../../navigation/types.ts';

export type DocumentsParams = {
  DocumentList: {customerId?: string} | undefined;
  DocumentDetail: {documentId: string};
  ReturnEntry: {documentId: string};
  GroupedInvoicing: undefined;
};

export const DOCUMENTS_SCREENS: ScreenTable<keyof DocumentsParams> = {};
