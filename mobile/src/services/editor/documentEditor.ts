import {
  calculateDocumentTotals,
  createCatalogLine,
  getProductQty,
  listProductLines,
  replaceCustomer,
  replaceLines,
  repriceLines,
  setProductQty,
  sumQuantities,
  upsertLine,
  type DocumentContent,
  type DocumentTotals,
  type DraftLine,
  type Product,
  type SalesDocument,
} from '@trajin/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {confirmDocument} from '../documents/confirmDocument.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {indexByProductId, loadCatalogItems, type CatalogItem} from './catalogItems.ts';
import {deleteDraft, saveDraft} from './drafts.ts';
import {loadEditorData, type EditorData} from './editorData.ts';
import type {UsualItem} from './listUsualItems.ts';
import {discardUnsavedDocument} from './unsavedDocuments.ts';

interface InitialState {
  content: DocumentContent;
  data: EditorData;
  /** True once `content` holds work that is in no draft. */
  isDirty: boolean;
  hasDraft: boolean;
}

export interface EditorState extends InitialState {
  totals: DocumentTotals;
  /** Edits are ignored unless it is `open`, so none is autosaved after the document is confirmed or discarded. */
  status: 'open' | 'closing' | 'closed';
  hasAutosaveFailed: boolean;
}

/** One document being edited. Every edit is priced, totalled and autosaved. */
export class DocumentEditor {
  readonly store: StoreApi<EditorState>;
  private readonly context: ServiceContext;
  private readonly scannedItems: CatalogItem[] = [];

  constructor(context: ServiceContext, initialState: InitialState) {
    this.context = context;
    this.store = createStore<EditorState>(() => ({
      ...initialState,
      ...priceContent(initialState.content, initialState.content.lines, initialState.data),
      status: 'open',
      hasAutosaveFailed: false,
    }));
  }

  get state(): EditorState {
    return this.store.getState();
  }

  setProductQty(item: CatalogItem, qty: string): void {
    this.editLines(setProductQty(this.state.content.lines, item, qty, this.state.data), [item]);
  }

  /** `item` is needed for a product that the document does not have yet. */
  saveLine(line: DraftLine, item?: CatalogItem): void {
    this.editLines(upsertLine(this.state.content.lines, line), item ? [item] : []);
  }

  removeLine(lineId: string): void {
    this.editLines(this.state.content.lines.filter(line => line.id !== lineId));
  }

  /** Adds the last quantity of each of `items` that the document does not have yet. */
  repeatPurchases(items: readonly UsualItem[]): void {
    const {content, data} = this.state;
    const newItems = items.filter(item => listProductLines(content.lines, item.product.id).length === 0);
    const newLines = newItems.map(item => createCatalogLine(item, item.lastPurchase.qty, data));
    this.editLines([...content.lines, ...newLines], newItems);
  }

  /** Adds one unit of the product with this barcode or SKU. Returns null if there is none. */
  async addByBarcode(barcode: string): Promise<{product: Product; qty: string} | null> {
    const product = await this.context.database.repositories.products.findByBarcode(barcode.trim());
    if (!product) {
      return null;
    }
    const [item] = await loadCatalogItems(this.context, this.state.content, [product]);
    this.scannedItems.push(item);
    return {product, qty: this.addUnit(item)};
  }

  /** Returns the function that undoes later edits. It keeps scanned units, whose lookup can end at any time. */
  createCheckpoint(): () => void {
    const {content} = this.state;
    const scanCount = this.scannedItems.length;
    return () => {
      this.applyEdit(priceContent(content, content.lines, this.state.data));
      this.scannedItems.slice(scanCount).forEach(item => this.addUnit(item));
    };
  }

  setDetails(details: Partial<Pick<DocumentContent, 'deliveryDate' | 'notes' | 'signature'>>): void {
    this.applyEdit({content: {...this.state.content, ...details}});
  }

  async setCustomer(customerId: string | null): Promise<void> {
    const {lines} = this.state.content;
    const data = await loadEditorData(this.context, {...this.state.content, customerId});
    if (this.state.content.lines !== lines) {
      // `data` lacks a product that was added during the read, which would keep the previous customer's price.
      return this.setCustomer(customerId);
    }
    const content = replaceCustomer(this.state.content, customerId);
    this.applyEdit(priceContent(content, content.lines, data));
  }

  /** Reads the customer, prices and stock again, after a pull or a local write. */
  async reloadData(): Promise<void> {
    const {customerId} = this.state.content;
    const loadedData = await loadEditorData(this.context, this.state.content);
    const {content, data, status} = this.state;
    if (status === 'open' && content.customerId === customerId) {
      // The user may have added a product during the read.
      const products = new Map([...data.products, ...loadedData.products]);
      this.store.setState(priceContent(content, content.lines, {...loadedData, products}));
    }
  }

  confirmDocument(): Promise<SalesDocument> {
    return this.closeAfter(content => confirmDocument(this.context, content));
  }

  saveDraft(): Promise<void> {
    return this.closeAfter(content => saveDraft(this.context, content));
  }

  deleteDraft(): Promise<void> {
    return this.closeAfter(content => deleteDraft(this.context, content.id));
  }

  discardChanges(): Promise<void> {
    return this.closeAfter(content => discardUnsavedDocument(this.context, content.id));
  }

  /** Returns the product's resulting quantity. */
  private addUnit(item: CatalogItem): string {
    const qty = sumQuantities([getProductQty(this.state.content.lines, item.product.id), '1']);
    this.setProductQty(item, qty);
    return qty;
  }

  private editLines(lines: DraftLine[], addedItems: readonly CatalogItem[] = []): void {
    const {content, data} = this.state;
    const products = new Map([...data.products, ...indexByProductId(addedItems)]);
    this.applyEdit(priceContent(content, lines, {...data, products}));
  }

  private applyEdit(changes: Partial<EditorState>): void {
    if (this.state.status === 'open') {
      this.store.setState({...changes, isDirty: true});
      void this.autosaveContent();
    }
  }

  private async autosaveContent(): Promise<void> {
    try {
      await this.context.database.repositories.unsavedDocuments.saveContent(this.context.userId, this.state.content);
      this.store.setState({hasAutosaveFailed: false});
    } catch {
      this.store.setState({hasAutosaveFailed: true});
    }
  }

  /** If `action` fails, the editor stays open with its content. */
  private async closeAfter<Result>(action: (content: DocumentContent) => Promise<Result>): Promise<Result> {
    this.store.setState({status: 'closing'});
    try {
      const result = await action(this.state.content);
      this.store.setState({status: 'closed'});
      return result;
    } catch (error) {
      this.store.setState({status: 'open'});
      throw error;
    }
  }
}

function priceContent(
  content: DocumentContent,
  lines: DraftLine[],
  data: EditorData,
): Pick<EditorState, 'content' | 'data' | 'totals'> {
  const pricedLines = repriceLines(lines, data);
  return {content: replaceLines(content, pricedLines), data, totals: calculateDocumentTotals(pricedLines)};
}
