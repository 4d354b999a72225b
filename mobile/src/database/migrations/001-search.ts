/** Returns an accent-insensitive word index of `table`, which triggers keep current. `terms` are SQL over `new`. */
function createSearchIndex(table: string, terms: string): string[] {
  const index = `${table}Search`;
  const insertEntry = `INSERT INTO ${index} (rowid, terms) VALUES (new.rowid, concat_ws(' ', ${terms}));`;
  const deleteEntry = `DELETE FROM ${index} WHERE rowid = old.rowid;`;
  return [
    `CREATE VIRTUAL TABLE ${index} USING fts5(
       terms, content = '', contentless_delete = 1, detail = none, tokenize = 'unicode61 remove_diacritics 2'
     )`,
    `CREATE TRIGGER ${index}Insert AFTER INSERT ON ${table} BEGIN ${insertEntry} END`,
    `CREATE TRIGGER ${index}Update AFTER UPDATE ON ${table} BEGIN ${deleteEntry} ${insertEntry} END`,
    `CREATE TRIGGER ${index}Delete AFTER DELETE ON ${table} BEGIN ${deleteEntry} END`,
  ];
}

/** Lets `12345678` find `B12345678`, and `45` find `C0045`. */
function listCodeTerms(column: string): string {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  return `${column}, ltrim(${column}, '${letters}'), ltrim(${column}, '${letters}-0')`;
}

export const SEARCH_TERMS = {
  customers: `new.name, new.tradeName, ${listCodeTerms('new.code')}, ${listCodeTerms('new.taxId')}`,
  products: `new.name, new.barcode, ${listCodeTerms('new.sku')}`,
  documents: `new.number, new.sequence, new.recipient ->> 'name', new.recipient ->> 'tradeName',
     (SELECT group_concat(value ->> 'lotNumber', ' ') FROM json_each(new.lines))`,
};

export const SEARCH_STATEMENTS = Object.entries(SEARCH_TERMS).flatMap(([table, terms]) =>
  createSearchIndex(table, terms),
);
