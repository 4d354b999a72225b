import type {IntegrityBreak, IntegrityReport} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import {verifyChains} from './verifyChains.ts';

const MAX_LISTED_BREAKS = 100;

// `step` is 1 between consecutive numbers. Invoices imported from the ERP have no installation, and are not Trajín's.
const SERIES_SQL = `
  WITH numbered AS (
    SELECT id, number, series, sequence, date_part('year', date)::integer AS year
    FROM documents WHERE company_id = $companyId AND installation_id IS NOT NULL
  ), stepped AS (
    SELECT *, sequence - lag(sequence, 1, 0) OVER (PARTITION BY series, year ORDER BY sequence, id) AS step FROM numbered
  )
  SELECT series, year, count(*)::integer AS "documentCount", count(*) FILTER (WHERE step <> 1)::integer AS "breakCount",
    (array_agg(json_build_object(
      'kind', CASE step WHEN 0 THEN 'duplicateNumber' ELSE 'numberGap' END, 'documentId', id, 'number', number
    )) FILTER (WHERE step <> 1))[1:${MAX_LISTED_BREAKS}] AS breaks
  FROM stepped GROUP BY series, year ORDER BY year DESC, series`;

type SeriesRow = IntegrityReport['series'][number] & {breaks: IntegrityBreak[] | null};

/** Checks every hash chain and every numbering series of the company. */
export async function verifyIntegrity(scope: CompanyScope): Promise<IntegrityReport> {
  const [{chains, breaks: chainBreaks}, seriesRows] = await Promise.all([
    verifyChains(scope, MAX_LISTED_BREAKS),
    selectRows<SeriesRow>(scope, SERIES_SQL),
  ]);
  return {
    chains,
    series: seriesRows.map(({series, year, documentCount, breakCount}) => ({series, year, documentCount, breakCount})),
    breaks: [...chainBreaks, ...seriesRows.flatMap(row => row.breaks ?? []).slice(0, MAX_LISTED_BREAKS)],
  };
}
