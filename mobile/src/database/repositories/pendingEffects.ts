import {getStockLevelId, type DocumentEffect, type Effects} from '@trajin/domain';
import {sql} from 'kysely';
import {insertRows} from '../bulkInsert.ts';
import {convertToCents, convertToThousandths} from '../sqlFragments.ts';
import type {PendingEffect} from '../tables.ts';
import {Repository} from './repository.ts';

export type IncludedEffect = Pick<PendingEffect, 'targetTable' | 'targetId'>;

export class PendingEffectRepository extends Repository {
  async insertEffects(syncItemId: string, {stockMoves, creditEffects, documentEffects}: Effects): Promise<void> {
    const base = {syncItemId, delta: null, documentEffect: null, commitVersion: null};
    const effects = [
      ...stockMoves.map((move): PendingEffect => ({
        ...base,
        targetTable: 'stockLevels',
        targetId: getStockLevelId(move),
        delta: convertToThousandths(move.qty),
      })),
      ...creditEffects.map(({customerId, amount}): PendingEffect => ({
        ...base,
        targetTable: 'customerCredits',
        targetId: customerId,
        delta: convertToCents(amount),
      })),
      ...documentEffects.map((documentEffect): PendingEffect => ({
        ...base,
        targetTable: 'documentStates',
        targetId: documentEffect.documentId,
        documentEffect,
      })),
    ];
    await insertRows(this.executor, 'pendingEffects', effects);

    // The views currentStock and currentCredits add effects to existing rows only.
    const emptyLevels = stockMoves.map(({warehouseId, productId}) => ({
      id: getStockLevelId({warehouseId, productId}),
      warehouseId,
      productId,
      qty: '0',
    }));
    const emptyCredits = creditEffects.map(({customerId}) => ({id: customerId, amount: '0.00'}));
    await insertRows(this.executor, 'stockLevels', emptyLevels);
    await insertRows(this.executor, 'customerCredits', emptyCredits);
  }

  /** Returns every pending document effect, oldest first. */
  async listDocumentEffects(): Promise<DocumentEffect[]> {
    const rows = await this.executor
      .selectFrom('pendingEffects')
      .select('documentEffect')
      .where('targetTable', '=', 'documentStates')
      .orderBy('id')
      .execute();
    return rows.map(row => row.documentEffect!);
  }

  async setCommitVersions(sentItems: readonly {id: string; commitVersion: number}[]): Promise<void> {
    await sql`
      UPDATE pendingEffects SET commitVersion = value ->> 'commitVersion'
      FROM json_each(${JSON.stringify(sentItems)}) WHERE syncItemId = value ->> 'id'`.execute(this.executor);
  }

  async clearCommitVersions(): Promise<void> {
    await this.executor.updateTable('pendingEffects').set({commitVersion: null}).execute();
  }

  /** Deletes and returns the effects that the pulled rows include. */
  async deleteIncludedEffects(completeVersion: number | null): Promise<IncludedEffect[]> {
    const {rows} = await sql<IncludedEffect>`
      DELETE FROM pendingEffects
      WHERE commitVersion <= ${completeVersion} OR commitVersion <= CASE targetTable
        WHEN 'stockLevels' THEN (SELECT version FROM stockLevels WHERE id = targetId)
        WHEN 'customerCredits' THEN (SELECT version FROM customerCredits WHERE id = targetId)
        WHEN 'documentStates' THEN (SELECT version FROM documentStates WHERE id = targetId)
      END
      RETURNING targetTable, targetId`.execute(this.executor);
    return rows;
  }
}
