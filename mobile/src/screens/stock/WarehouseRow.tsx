import type {Warehouse} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ContextRow, SelectRow} from '../../components/index.ts';

interface WarehouseRowProps {
  warehouse: Warehouse;
  choices: readonly Warehouse[];
  onChange(warehouseId: string): void;
}

/** Names a van or the central warehouse, and opens a picker if there is more than one choice. */
export function WarehouseRow({warehouse, choices, onChange}: WarehouseRowProps): ReactNode {
  const {t} = useTranslation('stock');
  const icon = warehouse.kind === 'van' ? 'truck-outline' : 'warehouse';
  const label = warehouse.kind === 'van' ? t('figures.vanQty') : t('figures.warehouseQty');
  if (choices.length < 2) {
    return <ContextRow icon={icon} label={label} value={warehouse.name} />;
  }
  const options = choices.map(({id, name}) => ({value: id, label: name}));
  return <SelectRow icon={icon} label={label} options={options} value={warehouse.id} onChange={onChange} />;
}
