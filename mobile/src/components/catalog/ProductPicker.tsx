import type {Product} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProductFilter} from '../../database/repositories/products.ts';
import {useProductSearch} from '../../hooks/catalog/useProductSearch.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {PickerDialog} from '../pickers/PickerDialog.tsx';
import {FamilyRow} from './FamilyRow.tsx';

export interface ProductPickerProps extends Pick<ProductFilter, 'includeInactive' | 'stockedOnly'> {
  /** The caller closes the picker. */
  onSelect(product: Product): void;
  onDismiss(): void;
}

export function ProductPicker({includeInactive, stockedOnly, ...dialogProps}: ProductPickerProps): ReactNode {
  const {t} = useTranslation('editor');
  const {formatUnitPrice} = useFormat();
  const [searchText, setSearchText] = useState('');
  const [family, setFamily] = useState<string | null>(null);
  const query = useProductSearch({searchText, family, includeInactive, stockedOnly});
  return (
    <PickerDialog<Product>
      {...dialogProps}
      title={t('pickers.chooseProduct')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={query}
      getKey={product => product.id}
      getRowProps={product => ({
        title: product.name,
        amount: formatUnitPrice(product.basePrice),
        details: [product.sku, product.family],
      })}
      header={<FamilyRow value={family} onChange={setFamily} />}
      empty={{icon: 'package-variant-closed', title: t('pickers.noProducts'), message: t('pickers.noProductsHint')}}
    />
  );
}
