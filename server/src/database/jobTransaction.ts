import type {SendOptions} from 'pg-boss';
import type {WriteScope} from './companyScope.ts';

/** Returns the `db` option with which a pg-boss job commits or rolls back together with the scope's transaction. */
export function joinJobTransaction({
  database,
  transaction,
}: Pick<WriteScope, 'database' | 'transaction'>): SendOptions['db'] {
  return {
    async executeSql(sql, values) {
      const [rows] = await database.sequelize.query(sql, {transaction, bind: values});
      return {rows};
    },
  };
}
