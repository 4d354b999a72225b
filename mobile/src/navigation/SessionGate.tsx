import type {ReactNode} from 'react';
import {useCanSell, useRuntime, useSession, useWorkspaceQuery, WorkspaceContext} from '../hooks/core/index.ts';
import {CompanySetupScreen} from '../screens/companySetup/CompanySetupScreen.tsx';
import {LaunchScreen} from '../screens/signIn/LaunchScreen.tsx';
import {SignInScreen} from '../screens/signIn/SignInScreen.tsx';
import {FirstSyncScreen} from '../screens/sync/FirstSyncScreen.tsx';
import {AppNavigator} from './AppNavigator.tsx';

function WorkspaceGate(): ReactNode {
  const {data: workspace, error, refetch} = useWorkspaceQuery();
  if (!workspace) {
    return <LaunchScreen error={error} onRetry={refetch} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <AppNavigator />
    </WorkspaceContext>
  );
}

/** Leads from launch, through sign-in, company setup and the first sync, to the tabs. */
export function SessionGate(): ReactNode {
  const runtime = useRuntime();
  const {status, startError, profile} = useSession();
  const canSell = useCanSell();
  switch (status) {
    case 'starting':
    case 'startFailed':
      return <LaunchScreen error={startError} onRetry={() => runtime.restoreSession()} />;
    case 'signedOut':
      return <SignInScreen />;
    case 'needsCompany':
      return <CompanySetupScreen />;
    case 'ready':
      return canSell ? <WorkspaceGate key={profile?.account.id} /> : <FirstSyncScreen />;
  }
}
