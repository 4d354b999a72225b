import type {ScreenTable} from '../../navigation/types.ts';
import {SyncScreen} from './SyncScreen.tsx';

export type SyncParams = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenTable<keyof SyncParams> = {Sync: SyncScreen};
