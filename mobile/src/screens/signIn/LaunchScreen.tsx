import type {ReactNode} from 'react';
import {ErrorState} from '../../components/feedback/QueryState.tsx';
import {Logo} from '../../components/index.ts';
import {CenteredPage} from '../../components/layout/CenteredPage.tsx';

export interface LaunchScreenProps {
  error: unknown;
  onRetry(): void;
}

/** Shown while the cached session and its database open. */
export function LaunchScreen({error, onRetry}: LaunchScreenProps): ReactNode {
  return (
    <CenteredPage>
      <Logo variant="page" />
      {error ? <ErrorState error={error} onRetry={onRetry} /> : null}
    </CenteredPage>
  );
}
