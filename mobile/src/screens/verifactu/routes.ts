import type {ScreenTable} from '../../navigation/types.ts';
import {AccountingScreen} from './AccountingScreen.tsx';
import {DeclarationScreen} from './DeclarationScreen.tsx';
import {RecordCorrectionScreen} from './RecordCorrectionScreen.tsx';
import {VerifactuSettingsScreen} from './VerifactuSettingsScreen.tsx';

export type VerifactuParams = {
  VerifactuSettings: undefined;
  RecordCorrection: {invoiceId: string};
  Declaration: undefined;
  Accounting: undefined;
};

export const VERIFACTU_SCREENS: ScreenTable<keyof VerifactuParams> = {
  VerifactuSettings: VerifactuSettingsScreen,
  RecordCorrection: RecordCorrectionScreen,
  Declaration: DeclarationScreen,
  Accounting: AccountingScreen,
};
