import {DECLARATION_TITLE, listDeclarationItems} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState, Notice, QueryState, Screen, ScrollBody, Section, Text} from '../../components/index.ts';
import {usePlatform, useWorkspace} from '../../hooks/core/index.ts';
import {useDeclaration} from '../../hooks/verifactu/useDeclaration.ts';
import {useFormat} from '../../i18n/useFormat.ts';

export function DeclarationScreen(): ReactNode {
  const {t} = useTranslation('verifactu');
  const {company} = useWorkspace();
  return (
    <Screen title={t('declaration.title')}>
      {company.verifactu ? (
        <DeclarationText />
      ) : (
        <ScrollBody>
          <EmptyState icon="shield-off-outline" title={t('settings.offTitle')} message={t('settings.offMessage')} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function DeclarationText(): ReactNode {
  const {t} = useTranslation('verifactu');
  const {language} = useFormat();
  const {appVersion} = usePlatform().buildConfig;
  const query = useDeclaration();
  return (
    <QueryState query={query}>
      {({producer}) => (
        <ScrollBody isNarrow>
          {producer ? (
            <Section>
              {language !== 'es' && <Notice message={t('declaration.languageNote')} />}
              <Text role="heading" aria-level={2} variant="heading" color="primary" maxFontSizeMultiplier={2}>
                {DECLARATION_TITLE}
              </Text>
              {listDeclarationItems(producer, appVersion).map(({label, text}) => (
                <View key={label}>
                  <Text variant="label" color="secondaryText">
                    {label}
                  </Text>
                  <Text selectable>{text}</Text>
                </View>
              ))}
            </Section>
          ) : (
            <EmptyState
              icon="file-sign"
              title={t('declaration.missingTitle')}
              message={t('waitReasons.producerMissing')}
            />
          )}
        </ScrollBody>
      )}
    </QueryState>
  );
}
