import type {Installation} from '@trajin/domain';
import {sql} from 'kysely';
import {Repository} from './repository.ts';

const SEQUENCE_LENGTH = 4;

const CODE_FORMATS = {
  customers: {column: 'code', letter: 'C'},
  products: {column: 'sku', letter: 'R'},
};

export class ProposedCodeRepository extends Repository {
  /** Returns a code such as `C3-0012`. It holds the installation's number, so two offline devices never share one. */
  async getNextCode(table: keyof typeof CODE_FORMATS, installation: Installation): Promise<string> {
    const {column, letter} = CODE_FORMATS[table];
    const prefix = `${letter}${installation.number}-`;
    // Deleted rows count too, so a code is never proposed twice.
    const {rows} = await sql<{lastSequence: number}>`
      SELECT coalesce(max(CAST(substr(${sql.ref(column)}, ${prefix.length + 1}) AS INTEGER)), 0) AS lastSequence
      FROM ${sql.table(table)} WHERE ${sql.ref(column)} GLOB ${`${prefix}[0-9]*`}`.execute(this.executor);
    return prefix + String(rows[0].lastSequence + 1).padStart(SEQUENCE_LENGTH, '0');
  }
}
