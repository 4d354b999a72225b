import {useEffect, useState, type ReactNode} from 'react';
import {UiProvider} from './src/components/UiProvider.tsx';
import {RuntimeProvider} from './src/hooks/core/index.ts';
import {restoreLanguage} from './src/i18n/language.ts';
import {SessionGate} from './src/navigation/SessionGate.tsx';
import type {PlatformServices} from './src/platform/types.ts';

export interface AppProps {
  platformServices: PlatformServices;
}

export function App({platformServices}: AppProps): ReactNode {
  const [hasLanguage, setHasLanguage] = useState(false);
  useEffect(() => {
    void restoreLanguage(platformServices).finally(() => setHasLanguage(true));
  }, [platformServices]);

  return (
    <RuntimeProvider platformServices={platformServices}>
      <UiProvider>{hasLanguage && <SessionGate />}</UiProvider>
    </RuntimeProvider>
  );
}
