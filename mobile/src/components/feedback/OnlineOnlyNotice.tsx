import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {useIsOffline} from '../../hooks/core/index.ts';
import {MaxTextScaleContext} from '../basics/Text.tsx';
import {Notice} from './Notice.tsx';

/** A banner for screens that need the server. It draws nothing while the device is online. */
export function OnlineOnlyNotice(): ReactNode {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
      <Notice isBanner tone="warning" icon="cloud-off-outline" message={t('onlineOnly')} />
    </MaxTextScaleContext>
  );
}
