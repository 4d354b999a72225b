import {DEFAULT_IMPORT_OPTIONS, type ImportOptions} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ContextRow,
  Footer,
  OnlineOnlyNotice,
  ProgressBar,
  Screen,
  ScrollBody,
  Section,
  SegmentedChoice,
  TwoPane,
  useLayout,
  useSnackbar,
} from '../../components/index.ts';
import {useApplyImport, usePreviewImport} from '../../hooks/imports/useImports.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {ImportColumns} from './ImportColumns.tsx';
import {ImportFormatFields} from './ImportFormatFields.tsx';
import {ImportRows} from './ImportRows.tsx';

export function ImportReviewScreen({route, navigation}: ScreenProps<'ImportReview'>): ReactNode {
  const {t} = useTranslation(['imports', 'common']);
  const {kind, fileName} = route.params;
  const {isTwoPane} = useLayout();
  const {showError} = useSnackbar();
  // Options change only together with their preview, so what is imported is what was shown.
  const [{preview, options}, setReview] = useState({preview: route.params.preview, options: DEFAULT_IMPORT_OPTIONS});
  const [pane, setPane] = useState<'left' | 'right'>(preview.missingFields.length > 0 ? 'left' : 'right');
  const recheck = usePreviewImport(preview.importId);
  const apply = useApplyImport(preview.importId);
  const isBusy = recheck.isPending || apply.isPending;
  const hasProblems = preview.errorCount > 0 || preview.missingFields.length > 0;

  function changeOptions(changes: Partial<ImportOptions>): void {
    const newOptions = {...options, ...changes};
    recheck.mutate(newOptions, {
      onSuccess: newPreview => setReview({preview: newPreview, options: newOptions}),
      onError: showError,
    });
  }

  const paneChoice = !isTwoPane && (
    <Section>
      <SegmentedChoice
        label={t('review.title')}
        isLabelHidden
        options={[
          {value: 'left', label: t('review.columns')},
          {value: 'right', label: t('review.rows')},
        ]}
        value={pane}
        onChange={setPane}
      />
    </Section>
  );

  return (
    <Screen title={t('review.title')}>
      <ContextRow icon="file-table-outline" label={t('review.file')} value={`${t(`kinds.${kind}`)} · ${fileName}`} />
      <OnlineOnlyNotice />
      {recheck.isPending && <ProgressBar label={t('checkingFile')} />}
      <TwoPane
        singlePane={pane}
        left={
          <ScrollBody>
            {paneChoice}
            <ImportColumns kind={kind} preview={preview} isDisabled={isBusy} onChange={changeOptions} />
          </ScrollBody>
        }
        right={
          <ScrollBody>
            {paneChoice}
            <ImportFormatFields preview={preview} options={options} isDisabled={isBusy} onChange={changeOptions} />
            <ImportRows kind={kind} preview={preview} />
          </ScrollBody>
        }
      />
      <Footer>
        <ButtonRow>
          <Button
            variant="confirm"
            label={t('review.importRows', {count: preview.rowCount})}
            disabled={hasProblems || isBusy}
            isLoading={apply.isPending}
            onPress={() => apply.mutate(options, {onSuccess: () => navigation.goBack(), onError: showError})}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
