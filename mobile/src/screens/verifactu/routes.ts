import type {ScreenTable} from '../../navigation/types.ts';

export type VerifactuParams = {
  VerifactuSettings: undefined;
  RecordCorrection: {invoiceId: string};
  Declaration: undefined;
  Accounting: undefined;
};

export const VERIFACTU_SCREENS: ScreenTable<keyof VerifactuParams> = {};
