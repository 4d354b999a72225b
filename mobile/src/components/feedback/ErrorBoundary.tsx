import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CenteredPage} from '../layout/CenteredPage.tsx';
import {EmptyState} from './EmptyState.tsx';

function CrashPage({onContinue}: {onContinue(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('actions.continue'), onPress: onContinue}}
      />
    </CenteredPage>
  );
}

/** Remounts only the screens after a render error. The session, the database and the sync queue live above it. */
export class ErrorBoundary extends Component<PropsWithChildren, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashPage onContinue={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
