import {Component, type ComponentType, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState.tsx';

export interface ErrorBoundaryProps extends PropsWithChildren {
  /** The page around the error message. */
  Frame: ComponentType<PropsWithChildren>;
}

function CrashMessage({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}

/** One wraps each screen and one the whole interface. The session, the database and the sync queue live above both. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    const {Frame, children} = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <Frame>
        <CrashMessage onRetry={() => this.setState({hasError: false})} />
      </Frame>
    );
  }
}
