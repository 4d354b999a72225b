import {listOperableWarehouses} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  DialogFrame,
  EmptyState,
  Footer,
  ListRow,
  Notice,
  ScrollBody,
} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {Workspace} from '../../services/workspace.ts';

const OTHER_ENTRY_ICONS = {unload: 'truck-minus-outline', receive: 'warehouse'} as const;

export function listOtherEntryKinds(workspace: Workspace): (keyof typeof OTHER_ENTRY_ICONS)[] {
  return (['unload', 'receive'] as const).filter(kind => listOperableWarehouses(workspace, kind).length > 0);
}

/** Explains why the user has no warehouse to operate. */
function useRestrictionText(): string {
  const {t} = useTranslation(['stock', 'common']);
  const {user, company} = useWorkspace();
  if (user.vanWarehouseId === null) {
    return t('entry.noVan');
  }
  return company.mode === 'erp' ? t('managedInErp') : t('common:errors.forbidden');
}

export function UnavailableOperation(): ReactNode {
  const {t} = useTranslation('stock');
  return <EmptyState icon="lock-outline" title={t('entry.unavailable')} message={useRestrictionText()} />;
}

export function MainStockActions({
  vanId,
  productId,
}: {
  vanId: string | undefined;
  productId: string | undefined;
}): ReactNode {
  const {t} = useTranslation('stock');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const {isReadOnly} = useSession();
  const restrictionText = useRestrictionText();
  if (listOperableWarehouses(workspace, 'adjust').length === 0) {
    return <Notice isBanner tone="neutral" icon="lock-outline" message={restrictionText} />;
  }
  return (
    <Footer>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('adjust')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('StockAdjustment', {warehouseId: vanId, productId})}
        />
        {vanId !== undefined && (
          <Button
            variant="confirm"
            label={t('load.title')}
            disabled={isReadOnly}
            onPress={() => navigation.navigate('StockEntry', {kind: 'load', vanId})}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}

export function OtherEntriesDialog({vanId, onDismiss}: {vanId: string | undefined; onDismiss(): void}): ReactNode {
  const {t} = useTranslation('stock');
  const navigation = useAppNavigation();
  const kinds = listOtherEntryKinds(useWorkspace());
  return (
    <DialogFrame title={t('moreActions')} onDismiss={onDismiss}>
      <ScrollBody fitsContent>
        {kinds.map(kind => (
          <ListRow
            key={kind}
            icon={OTHER_ENTRY_ICONS[kind]}
            title={t(`${kind}.title`)}
            details={[t(`${kind}.hint`)]}
            onPress={() => {
              onDismiss();
              navigation.navigate('StockEntry', {kind, vanId});
            }}
          />
        ))}
      </ScrollBody>
    </DialogFrame>
  );
}
