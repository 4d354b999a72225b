import {
  getSourceWarehouseId,
  getStockScope,
  isPositive,
  listOperableWarehouses,
  type Product,
  type StockEntry,
  type Warehouse,
} from '@trajin/domain';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footer,
  HiddenWhileTyping,
  PagedList,
  Screen,
  SectionHeading,
  TwoPane,
  useDiscardGuard,
  useLayout,
  useSnackbar,
} from '../../../components/index.ts';
import {useSession, useWorkspace} from '../../../hooks/core/index.ts';
import {useEntryLines} from '../../../hooks/stock/useEntryLines.ts';
import {useRecordStockEntry} from '../../../hooks/stock/useStock.ts';
import type {ScreenProps} from '../../../navigation/types.ts';
import {FailureDialog} from '../../editor/dialogs/FailureDialog.tsx';
import {PaneTabs, type Pane} from '../../editor/PaneTabs.tsx';
import {UnavailableOperation} from '../StockActions.tsx';
import {WarehouseRow} from '../WarehouseRow.tsx';
import {EmptyWarehouseNotice} from './EmptyWarehouseNotice.tsx';
import {EntryCatalog} from './EntryCatalog.tsx';
import {EntryRow} from './EntryRow.tsx';
import {QuantityDialog} from './QuantityDialog.tsx';
import {SuggestionButtons} from './SuggestionButtons.tsx';

export function StockEntryScreen(screenProps: ScreenProps<'StockEntry'>): ReactNode {
  const {t} = useTranslation('stock');
  const {kind} = screenProps.route.params;
  const warehouses = listOperableWarehouses(useWorkspace(), kind);
  return (
    <Screen title={t(`${kind}.title`)}>
      {warehouses.length > 0 ? <EntryForm {...screenProps} warehouses={warehouses} /> : <UnavailableOperation />}
    </Screen>
  );
}

function EntryForm({route, navigation, warehouses}: ScreenProps<'StockEntry'> & {warehouses: Warehouse[]}): ReactNode {
  const {t} = useTranslation('stock');
  const {isTwoPane} = useLayout();
  const workspace = useWorkspace();
  const [pane, setPane] = useState<Pane>('catalog');
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);

  const {kind, vanId} = route.params;
  const warehouse = warehouses.find(({id}) => id === vanId) ?? warehouses[0];
  const scope = getStockScope(workspace, kind === 'receive' ? null : warehouse.id);
  const entryLines = useEntryLines(scope);
  const lines = entryLines.lines
    .filter(({qty}) => isPositive(qty))
    .map(({product, qty}) => ({productId: product.id, qty}));
  const entry = {kind, warehouseId: warehouse.id, lines};
  const sourceWarehouseId = getSourceWarehouseId(entry, workspace);
  const rowProps = {entryLines, scope, sourceWarehouseId, onEdit: setEditedProduct};
  return (
    <>
      <HiddenWhileTyping>
        <WarehouseRow warehouse={warehouse} choices={warehouses} onChange={id => navigation.setParams({vanId: id})} />
        {!isTwoPane && <PaneTabs pane={pane} lineCount={lines.length} onChange={setPane} />}
      </HiddenWhileTyping>
      <TwoPane
        leftRatio={0.5}
        singlePane={pane === 'catalog' ? 'left' : 'right'}
        left={
          <EntryCatalog {...rowProps} heldInWarehouseId={kind === 'unload' ? warehouse.id : null}>
            {kind === 'load' && sourceWarehouseId !== null && <EmptyWarehouseNotice warehouseId={sourceWarehouseId} />}
            {kind !== 'receive' && (
              <SuggestionButtons
                kind={kind}
                vanId={warehouse.id}
                entryLines={entryLines}
                onApplied={() => setPane('lines')}
              />
            )}
          </EntryCatalog>
        }
        right={
          <PagedList
            query={{rows: entryLines.stocks}}
            getKey={({product}) => product.id}
            renderRow={stock => <EntryRow {...rowProps} stock={stock} isLine />}
            header={
              isTwoPane ? (
                <SectionHeading icon="format-list-checks" title={t(`${kind}.lines`, {lineCount: lines.length})} />
              ) : undefined
            }
            empty={{icon: 'package-variant', title: t('entry.noLines'), message: t('entry.noLinesHint')}}
          />
        }
      />
      <EntryFooter entry={entry} onRecorded={navigation.goBack} />
      {editedProduct && (
        <QuantityDialog product={editedProduct} entryLines={entryLines} onDismiss={() => setEditedProduct(null)} />
      )}
    </>
  );
}

function EntryFooter({entry, onRecorded}: {entry: StockEntry; onRecorded(): void}): ReactNode {
  const {t} = useTranslation(['stock', 'editor']);
  const {showMessage} = useSnackbar();
  const {isReadOnly} = useSession();
  const {mutateAsync, error, reset} = useRecordStockEntry();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isSubmittingRef = useRef(false);
  useDiscardGuard(entry.lines.length > 0 && !isSubmitting);

  async function submitEntry(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      await mutateAsync(entry);
      showMessage(t(`${entry.kind}.done`, {count: entry.lines.length}));
      onRecorded();
    } catch {
      // FailureDialog shows the mutation's error.
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return (
    <>
      <HiddenWhileTyping>
        <Footer>
          <Button
            variant="confirm"
            label={t(`${entry.kind}.submit`)}
            disabled={isReadOnly || entry.lines.length === 0}
            isLoading={isSubmitting}
            onPress={submitEntry}
          />
        </Footer>
      </HiddenWhileTyping>
      {error && <FailureDialog title={t('editor:notConfirmed')} error={error} onDismiss={reset} />}
    </>
  );
}
