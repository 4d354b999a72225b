import {isImportKeyedByName, listDistinct, type ImportKind, type ImportPreview} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, KeyFigure, Notice, Section, SectionHeading, Text} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {ImportErrorRow} from './ImportErrorRow.tsx';
import {ImportSampleRow} from './ImportSampleRow.tsx';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;
const MIN_FIGURE_WIDTH = 100;

/** The errors of the file or, once it has none, what importing it will do. */
export function ImportRows({kind, preview}: {kind: ImportKind; preview: ImportPreview}): ReactNode {
  const {t} = useTranslation('imports');
  const {formatQuantity} = useFormat();
  const {columns, counts, errorCount, errors, missingFields, sampleRows} = preview;
  const fields = listDistinct(columns.map(column => column.field));
  const ignoredHeaders = columns
    .filter(({field, header, sampleValue}) => field === null && header && sampleValue)
    .map(column => column.header);
  return (
    <>
      <Section>
        {missingFields.length > 0 && <Notice tone="warning" message={t('review.columnsIncomplete')} />}
        {errorCount > 0 && (
          <Notice tone="error" title={t('review.errorCount', {count: errorCount})} message={t('review.errorsHint')} />
        )}
        {errorCount > errors.length && (
          <Text color="secondaryText">{t('review.firstErrors', {errorCount: errors.length})}</Text>
        )}
        {errorCount === 0 && missingFields.length === 0 && (
          <>
            <Columns minColumnWidth={MIN_FIGURE_WIDTH}>
              {OUTCOMES.map(outcome => (
                <KeyFigure
                  key={outcome}
                  label={t(`outcomes.${outcome}`)}
                  value={formatQuantity(String(counts[outcome]))}
                />
              ))}
            </Columns>
            {isImportKeyedByName(kind, columns) && <Notice message={t('review.keyedByName')} />}
            {ignoredHeaders.length > 0 && (
              <Notice message={t('review.ignoredColumns', {headers: ignoredHeaders.join(', ')})} />
            )}
          </>
        )}
      </Section>
      {errors.map(error => (
        <ImportErrorRow key={`${error.rowNumber}:${error.field}`} error={error} />
      ))}
      <SectionHeading title={t('review.firstRows')} icon="table-eye" />
      {sampleRows.map(row => (
        <ImportSampleRow key={row.rowNumber} fields={fields} row={row} />
      ))}
    </>
  );
}
