import type {UseMutationResult} from '@tanstack/react-query';
import type {Repositories} from '../database/repositories/index.ts';
import {shareOrSaveFile, type ShareOutcome} from '../services/shareFile.ts';
import {createSpreadsheetFile, type Spreadsheet} from '../services/spreadsheets/spreadsheetFile.ts';
import {usePlatform, useServiceMutation} from './core/index.ts';

export type SpreadsheetLoader = (repositories: Repositories) => Promise<Spreadsheet>;

export function useSpreadsheetExport(loadSpreadsheet: SpreadsheetLoader): UseMutationResult<ShareOutcome, Error, void> {
  const platform = usePlatform();
  return useServiceMutation(async ({database}) => {
    const file = await createSpreadsheetFile(await loadSpreadsheet(database.repositories));
    return shareOrSaveFile(platform, file);
  });
}
