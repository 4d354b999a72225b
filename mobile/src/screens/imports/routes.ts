import type {UploadedFile} from '../../hooks/imports/useImports.ts';
import type {ScreenTable} from '../../navigation/types.ts';
import {ImportReviewScreen} from './ImportReviewScreen.tsx';
import {ImportScreen} from './ImportScreen.tsx';

export type ImportsParams = {
  Import: undefined;
  ImportReview: UploadedFile;
};

export const IMPORTS_SCREENS: ScreenTable<keyof ImportsParams> = {
  Import: ImportScreen,
  ImportReview: ImportReviewScreen,
};
