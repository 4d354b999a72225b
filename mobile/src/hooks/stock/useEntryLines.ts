import {keepPreviousData} from '@tanstack/react-query';
import type {Product, StockScope} from '@trajin/domain';
import {useState} from 'react';
import {attachStock, type ProductStock} from '../../services/stock/productStock.ts';
import type {EntryLine} from '../../services/stock/suggestedLines.ts';
import {useLocalQuery} from '../core/index.ts';

export interface EntryLines {
  /** In the order added. A line stays while its quantity is 0, because the user may be typing. */
  lines: EntryLine[];
  /** The current stock of the products of `lines`. */
  stocks: ProductStock[];
  getQty(product: Product): string;
  upsertLines(lines: readonly EntryLine[]): void;
  removeLine(product: Product): void;
}

export function useEntryLines(scope: StockScope): EntryLines {
  const [linesByProductId, setLinesByProductId] = useState(new Map<string, EntryLine>());
  const lines = [...linesByProductId.values()];
  const {data: stocks = []} = useLocalQuery(
    ['entryStock', [...linesByProductId.keys()], scope],
    repositories =>
      attachStock(
        repositories,
        lines.map(line => line.product),
        scope,
      ),
    {placeholderData: keepPreviousData},
  );
  return {
    lines,
    stocks,
    getQty: product => linesByProductId.get(product.id)?.qty ?? '0',
    upsertLines: newLines =>
      setLinesByProductId(current => new Map([...current, ...newLines.map(line => [line.product.id, line] as const)])),
    removeLine: product => setLinesByProductId(current => new Map([...current].filter(([id]) => id !== product.id))),
  };
}
