import {listDistinct, listExemptionCodes, type ExemptionCode} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/core/index.ts';
import {SelectField} from '../index.ts';

interface ExemptionFieldProps {
  value: ExemptionCode | null;
  onChange(value: ExemptionCode | null): void;
  error?: string;
  disabled?: boolean;
}

export function ExemptionField(props: ExemptionFieldProps): ReactNode {
  const {t} = useTranslation('products');
  const codes = listDistinct([...listExemptionCodes(useWorkspace().company.territory), props.value]);
  return (
    <SelectField<ExemptionCode | null>
      {...props}
      label={t('fields.exemptionCode')}
      options={[null, ...codes].map(code => ({value: code, label: t(`exemptions.${code ?? 'none'}`)}))}
    />
  );
}
