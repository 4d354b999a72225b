import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, useSnackbar, type ButtonProps} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useSaveSalesSettings} from '../../../hooks/settings/useSettings.ts';
import {useIsStocked} from '../../../hooks/stock/useStock.ts';

/** Warns an admin that a load makes a warehouse that never received goods negative, and offers not to track it. */
export function EmptyWarehouseNotice({warehouseId}: {warehouseId: string}): ReactNode {
  const {t} = useTranslation('stock');
  const workspace = useWorkspace();
  const {showMessage, showError} = useSnackbar();
  const {data: isStocked = true} = useIsStocked(warehouseId);
  const saveMutation = useSaveSalesSettings();
  if (isStocked || workspace.user.role !== 'admin' || workspace.company.mode === 'erp') {
    return null;
  }

  async function stopTrackingWarehouse(): Promise<void> {
    await saveMutation.mutateAsync({initial: workspace, settings: {trackWarehouseStock: false}});
    showMessage(t('emptyWarehouse.done'));
  }

  const action: ButtonProps = {
    label: t('emptyWarehouse.action'),
    isLoading: saveMutation.isPending,
    onPress: () => stopTrackingWarehouse().catch(showError),
  };
  return <Notice isBanner message={t('emptyWarehouse.message')} action={action} />;
}
