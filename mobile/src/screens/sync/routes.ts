import type {ScreenTable} from '../../navigation/types.ts';

export type SyncParams = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenTable<keyof SyncParams> = {};
