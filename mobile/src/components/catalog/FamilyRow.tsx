import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useProductFamilies} from '../../hooks/catalog/useProductSearch.ts';
import {SelectRow} from '../pickers/SelectRow.tsx';

export interface FamilyRowProps {
  /** Null for all families. */
  value: string | null;
  onChange(family: string | null): void;
}

/** A context row that filters by product family. It draws nothing for a company without families. */
export function FamilyRow(choiceProps: FamilyRowProps): ReactNode {
  const {t} = useTranslation('editor');
  const families = useProductFamilies();
  if (families.length === 0) {
    return null;
  }
  const options = [
    {value: null, label: t('pickers.allFamilies')},
    ...families.map(family => ({value: family, label: family})),
  ];
  return <SelectRow icon="shape-outline" label={t('pickers.family')} options={options} {...choiceProps} />;
}
