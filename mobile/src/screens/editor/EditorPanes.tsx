import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FamilyRow} from '../../components/catalog/index.ts';
import {PagedList, SectionHeading, TwoPane, useLayout, type EmptyStateProps} from '../../components/index.ts';
import {useCatalog, type CatalogEntry} from '../../hooks/editor/useCatalog.ts';
import {useCanEditLines, useEditorState} from '../../hooks/editor/useEditor.ts';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible.ts';
import {CatalogHeading} from './catalog/CatalogHeading.tsx';
import {CatalogRow} from './catalog/CatalogRow.tsx';
import {ProductSearch} from './catalog/ProductSearch.tsx';
import {DocumentExtras} from './document/DocumentExtras.tsx';
import {DocumentHeader} from './document/DocumentHeader.tsx';
import {LineRow} from './document/LineRow.tsx';
import {EditorFooter} from './EditorFooter.tsx';
import {PaneTabs, type Pane} from './PaneTabs.tsx';

/** A catalog entry, or the ID of a document line. */
type Row = CatalogEntry | string;

function getRowKey(row: Row): string {
  return typeof row === 'string' ? row : row.product.id;
}

/** The catalog and the document: side by side on a tablet, and behind two tabs in a narrower window. */
export function EditorPanes(): ReactNode {
  const {t} = useTranslation('editor');
  const {isTwoPane} = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const canEditLines = useCanEditLines();
  const lineIds = useEditorState(state => state.content.lines.map(line => line.id));
  const [pane, setPane] = useState<Pane>(lineIds.length > 0 ? 'lines' : 'catalog');
  const [searchText, setSearchText] = useState('');
  const [family, setFamily] = useState<string | null>(null);
  const catalog = useCatalog({searchText, family});

  const emptyCatalog: EmptyStateProps = {
    icon: 'package-variant-closed',
    title: t('pickers.noProducts'),
    message: t('catalog.emptyHint'),
  };
  const emptyLines: EmptyStateProps = {icon: 'cart-outline', title: t('lines.empty'), message: t('lines.emptyHint')};
  const catalogList = {query: catalog, empty: emptyCatalog, searchText};
  const lineList = {query: {rows: lineIds}, empty: emptyLines, footer: <DocumentExtras />};
  const showLines = (): void => setPane('lines');
  const rowProps = {
    getKey: getRowKey,
    renderRow: (row: Row) =>
      typeof row === 'string' ? (
        <LineRow lineId={row} />
      ) : (
        <>
          {row.section && <CatalogHeading section={row.section} onRepeat={showLines} />}
          <CatalogRow entry={row} />
        </>
      ),
  };

  function changeSearchText(text: string): void {
    setSearchText(text);
    setPane('catalog');
  }

  const search = <ProductSearch value={searchText} onChange={changeSearchText} onScan={showLines} />;
  const familyRow = <FamilyRow value={family} onChange={setFamily} />;
  const documentPane = (
    <>
      <PagedList<Row>
        {...lineList}
        {...rowProps}
        header={
          <>
            <DocumentHeader />
            <SectionHeading icon="cart-outline" title={t('lines.title', {lineCount: lineIds.length})} />
          </>
        }
      />
      <EditorFooter />
    </>
  );

  if (!canEditLines) {
    return documentPane;
  }
  if (isTwoPane) {
    const catalogPane = (
      <>
        {familyRow}
        {search}
        <PagedList<Row> {...catalogList} {...rowProps} />
      </>
    );
    return <TwoPane left={catalogPane} right={documentPane} leftRatio={0.48} />;
  }
  // One list serves both tabs, so that the search field in its header keeps the focus for a keyboard-mode scanner.
  const isTypingSearch = isKeyboardVisible && searchText !== '';
  return (
    <>
      <PagedList<Row>
        {...(pane === 'catalog' ? catalogList : lineList)}
        {...rowProps}
        header={
          <>
            {!isTypingSearch && <DocumentHeader />}
            {search}
            {!isTypingSearch && <PaneTabs pane={pane} lineCount={lineIds.length} onChange={setPane} />}
            {pane === 'catalog' && familyRow}
          </>
        }
      />
      <EditorFooter />
    </>
  );
}
