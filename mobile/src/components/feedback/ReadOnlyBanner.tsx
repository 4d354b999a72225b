import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {useSignIn} from '../../hooks/account/useSignIn.ts';
import {useSession} from '../../hooks/core/index.ts';
import {MaxTextScaleContext} from '../basics/Text.tsx';
import {Notice} from './Notice.tsx';
import {useSnackbar} from './SnackbarProvider.tsx';

export function ReadOnlyBanner(): ReactNode {
  const {t} = useTranslation();
  const {isReadOnly} = useSession();
  const signIn = useSignIn(useSnackbar().showError);
  if (!isReadOnly) {
    return null;
  }
  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
      <Notice
        isBanner
        tone="warning"
        icon="lock-outline"
        message={t('readOnlyBanner')}
        action={{label: t('actions.signIn'), isLoading: signIn.isPending, onPress: signIn.mutate}}
      />
    </MaxTextScaleContext>
  );
}
