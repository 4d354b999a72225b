import {IMPORT_KINDS, type ImportKind} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Columns,
  Notice,
  OnlineOnlyNotice,
  Screen,
  ScrollBody,
  Section,
  SectionHeading,
  Text,
} from '../../components/index.ts';
import {useIsOffline, useSession} from '../../hooks/core/index.ts';
import {useImportRuns, useUploadImportFile} from '../../hooks/imports/useImports.ts';
import {translateError} from '../../i18n/translateError.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {ImportKindCard} from './ImportKindCard.tsx';
import {ImportRunCard} from './ImportRunCard.tsx';

const MIN_CARD_WIDTH = 290;

export function ImportScreen({navigation}: ScreenProps<'Import'>): ReactNode {
  const {t} = useTranslation(['imports', 'common']);
  const isOffline = useIsOffline();
  const {isReadOnly} = useSession();
  const canReachServer = !isOffline && !isReadOnly;
  const runs = useImportRuns();
  const upload = useUploadImportFile();
  const [latestRun, ...earlierRuns] = runs.data ?? [];

  function chooseFile(kind: ImportKind): void {
    upload.mutate(kind, {onSuccess: file => file && navigation.navigate('ImportReview', file)});
  }

  return (
    <Screen
      title={t('title')}
      actions={[{icon: 'refresh', label: t('common:actions.refresh'), onPress: () => runs.refetch()}]}>
      <OnlineOnlyNotice />
      {runs.error && canReachServer && (
        <Notice
          isBanner
          tone="error"
          message={translateError(runs.error)}
          action={{label: t('common:actions.retry'), onPress: () => runs.refetch()}}
        />
      )}
      {/* The key scrolls to the top when a new import starts, so that its progress is in view. */}
      <ScrollBody isNarrow key={latestRun?.id}>
        {latestRun && (
          <>
            <SectionHeading title={t('latestImport')} />
            <Section>
              <ImportRunCard run={latestRun} />
            </Section>
          </>
        )}
        <SectionHeading title={t('newImport')} />
        <Section>
          <Text color="secondaryText">{t('introduction')}</Text>
          <Columns minColumnWidth={MIN_CARD_WIDTH}>
            {IMPORT_KINDS.map(kind => (
              <ImportKindCard
                key={kind}
                kind={kind}
                isDisabled={!canReachServer || upload.isPending}
                isUploading={upload.isPending && upload.variables === kind}
                uploadError={upload.variables === kind ? upload.error : null}
                onChooseFile={() => chooseFile(kind)}
              />
            ))}
          </Columns>
        </Section>
        {earlierRuns.length > 0 && (
          <>
            <SectionHeading title={t('earlierImports')} />
            <Section>
              {earlierRuns.map(run => (
                <ImportRunCard key={run.id} run={run} />
              ))}
            </Section>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
