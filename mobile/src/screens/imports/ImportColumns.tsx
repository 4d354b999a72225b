import {IMPORT_FIELDS, type ImportField, type ImportKind, type ImportOptions, type ImportPreview} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, Notice, Section, SectionHeading, SelectField, Text} from '../../components/index.ts';

const MIN_FIELD_WIDTH = 200;

export interface ImportColumnsProps {
  kind: ImportKind;
  preview: ImportPreview;
  isDisabled: boolean;
  onChange(changes: Partial<ImportOptions>): void;
}

export function ImportColumns({kind, preview, isDisabled, onChange}: ImportColumnsProps): ReactNode {
  const {t} = useTranslation('imports');
  const {columns, missingFields, sheetNames} = preview;
  const fieldOptions = [
    {value: null, label: t('review.ignoreColumn')},
    ...IMPORT_FIELDS[kind].map(field => ({value: field, label: t(`fields.${field}`)})),
  ];

  /** A field has one column, so the column that had it before is released. */
  function assignField(columnIndex: number, field: ImportField | null): void {
    const columnFields = columns.map(column => (column.field === field ? null : column.field));
    columnFields[columnIndex] = field;
    onChange({columnFields});
  }

  return (
    <>
      <SectionHeading title={t('review.columns')} icon="table-column" />
      <Section>
        {missingFields.map(field => (
          <Notice key={field} tone="warning" message={t('review.missingField', {field: t(`fields.${field}`)})} />
        ))}
        {sheetNames.length > 1 && (
          <SelectField
            label={t('review.sheet')}
            options={sheetNames.map(name => ({value: name, label: name}))}
            value={preview.sheetName}
            disabled={isDisabled}
            onChange={sheetName => onChange({sheetName, columnFields: null})}
          />
        )}
        <Text color="secondaryText">{t('review.columnsHint', {rowNumber: preview.headerRowNumber})}</Text>
        <Columns minColumnWidth={MIN_FIELD_WIDTH}>
          {columns.map(
            ({header, sampleValue, field}, index) =>
              (header !== '' || sampleValue !== '') && (
                <SelectField
                  key={index}
                  label={header || t('review.unnamedColumn', {columnNumber: index + 1})}
                  hint={sampleValue ? t('review.sampleValue', {value: sampleValue}) : t('review.emptyColumn')}
                  options={fieldOptions}
                  value={field}
                  disabled={isDisabled}
                  onChange={newField => assignField(index, newField)}
                />
              ),
          )}
        </Columns>
      </Section>
    </>
  );
}
