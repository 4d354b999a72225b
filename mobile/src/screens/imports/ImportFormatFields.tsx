import type {ImportOptions, ImportPreview} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RadioGroup, Section} from '../../components/index.ts';

export interface ImportFormatFieldsProps {
  preview: ImportPreview;
  options: ImportOptions;
  isDisabled: boolean;
  onChange(changes: Partial<ImportOptions>): void;
}

/** Asks how the file writes numbers or dates, but only if one of them is ambiguous. */
export function ImportFormatFields({preview, options, isDisabled, onChange}: ImportFormatFieldsProps): ReactNode {
  const {t} = useTranslation('imports');
  const errorCodes = preview.errors.map(error => error.code);
  const showsDecimalSeparator = options.decimalSeparator !== null || errorCodes.includes('ambiguousNumber');
  const showsDateOrder = options.dateOrder !== null || errorCodes.includes('ambiguousDate');
  if (!showsDecimalSeparator && !showsDateOrder) {
    return null;
  }
  return (
    <Section>
      {showsDecimalSeparator && (
        <RadioGroup
          label={t('formats.decimalSeparator')}
          options={[
            {value: 'comma', label: t('formats.comma')},
            {value: 'point', label: t('formats.point')},
          ]}
          value={options.decimalSeparator}
          disabled={isDisabled}
          onChange={decimalSeparator => onChange({decimalSeparator})}
        />
      )}
      {showsDateOrder && (
        <RadioGroup
          label={t('formats.dateOrder')}
          options={[
            {value: 'dayFirst', label: t('formats.dayFirst')},
            {value: 'monthFirst', label: t('formats.monthFirst')},
          ]}
          value={options.dateOrder}
          disabled={isDisabled}
          onChange={dateOrder => onChange({dateOrder})}
        />
      )}
    </Section>
  );
}
