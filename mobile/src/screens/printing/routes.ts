import type {ScreenTable} from '../../navigation/types.ts';

export type PrintingParams = {
  PdfPreview: {kind: 'document' | 'payment' | 'statement' | 'settlement'; id: string};
  PrinterSettings: undefined;
};

export const PRINTING_SCREENS: ScreenTable<keyof PrintingParams> = {};
