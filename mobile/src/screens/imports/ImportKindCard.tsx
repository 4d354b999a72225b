import type {ImportKind} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, ErrorNotice, ProgressBar, StatusCard, Text, useSnackbar} from '../../components/index.ts';
import {useSaveImportTemplate} from '../../hooks/imports/useImports.ts';
import {useFormat} from '../../i18n/useFormat.ts';

export interface ImportKindCardProps {
  kind: ImportKind;
  isDisabled: boolean;
  isUploading: boolean;
  uploadError: Error | null;
  onChooseFile(): void;
}

export function ImportKindCard({
  kind,
  isDisabled,
  isUploading,
  uploadError,
  onChooseFile,
}: ImportKindCardProps): ReactNode {
  const {t} = useTranslation('imports');
  const {language} = useFormat();
  const {showMessage, showError} = useSnackbar();
  const template = useSaveImportTemplate();
  const kindName = t(`kinds.${kind}`);

  function saveTemplate(): void {
    template.mutate(
      {kind, language},
      {onSuccess: outcome => outcome === 'saved' && showMessage(t('templateSaved')), onError: showError},
    );
  }

  return (
    <StatusCard title={kindName}>
      <Text color="secondaryText">{isUploading ? t('checkingFile') : t(`kindDescriptions.${kind}`)}</Text>
      {isUploading && <ProgressBar label={t('checkingFile')} />}
      <ErrorNotice error={uploadError} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('template')}
          accessibilityLabel={`${t('template')}: ${kindName}`}
          disabled={isDisabled}
          isLoading={template.isPending}
          onPress={saveTemplate}
        />
        <Button
          label={t('chooseFile')}
          accessibilityLabel={`${t('chooseFile')}: ${kindName}`}
          disabled={isDisabled}
          onPress={onChooseFile}
        />
      </ButtonRow>
    </StatusCard>
  );
}
