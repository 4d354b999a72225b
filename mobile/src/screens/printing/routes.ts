import type {ScreenTable} from '../../navigation/types.ts';
import type {PrintTarget} from '../../services/printouts/printout.ts';
import {PdfPreviewScreen} from './PdfPreviewScreen.tsx';
import {PrinterSettingsScreen} from './PrinterSettingsScreen.tsx';

export type PrintingParams = {
  PdfPreview: PrintTarget;
  PrinterSettings: undefined;
};

export const PRINTING_SCREENS: ScreenTable<keyof PrintingParams> = {
  PdfPreview: PdfPreviewScreen,
  PrinterSettings: PrinterSettingsScreen,
};
