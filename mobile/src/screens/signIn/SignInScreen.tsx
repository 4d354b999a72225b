import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Logo, Notice, Text} from '../../components/index.ts';
import {CenteredPage} from '../../components/layout/CenteredPage.tsx';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {useSignIn} from '../../hooks/account/useSignIn.ts';
import {useSyncStatus} from '../../hooks/core/index.ts';

export function SignInScreen(): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const {isConnected} = useSyncStatus();
  const signIn = useSignIn();
  return (
    <CenteredPage>
      <Logo variant="page" />
      <Text color="secondaryText" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}>
        {t('signIn.tagline')}
      </Text>
      {isConnected ? (
        <ErrorNotice error={signIn.error} />
      ) : (
        <Notice tone="warning" icon="cloud-off-outline" message={t('signIn.offline')} />
      )}
      <Button label={t('common:actions.signIn')} isLoading={signIn.isPending} onPress={signIn.mutate} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('signIn.newAccount')}
      </Text>
    </CenteredPage>
  );
}
