import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeading, useSnackbar} from '../../../components/index.ts';
import {useUsualItems} from '../../../hooks/editor/useCatalog.ts';
import {useEditor} from '../../../hooks/editor/useEditor.ts';

export interface CatalogHeadingProps {
  section: 'usual' | 'other';
  /** Called once the last order's lines are in the document. */
  onRepeat(): void;
}

export function CatalogHeading({section, onRepeat}: CatalogHeadingProps): ReactNode {
  const {t} = useTranslation('editor');
  const editor = useEditor();
  const {showMessage} = useSnackbar();
  const {lastOrderItems = [], discontinuedCount = 0} = useUsualItems().data ?? {};

  function repeatLastOrder(): void {
    editor.repeatPurchases(lastOrderItems);
    if (discontinuedCount > 0) {
      showMessage(t('catalog.discontinued', {count: discontinuedCount}));
    }
    onRepeat();
  }

  return (
    <SectionHeading
      title={t(`catalog.sections.${section}`)}
      action={
        section === 'usual'
          ? {icon: 'repeat', label: t('catalog.repeatLastOrder'), onPress: repeatLastOrder}
          : undefined
      }
    />
  );
}
