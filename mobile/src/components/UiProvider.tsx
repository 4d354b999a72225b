import type {PropsWithChildren, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {i18n} from '../i18n/i18n.ts';
import {ConfirmationProvider} from './dialogs/ConfirmationProvider.tsx';
import {ErrorBoundary} from './feedback/ErrorBoundary.tsx';
import {SnackbarProvider} from './feedback/SnackbarProvider.tsx';
import {CenteredPage} from './layout/CenteredPage.tsx';
import {ThemeProvider} from './theme/ThemeProvider.tsx';

/** Everything that the shared components need above them, apart from the runtime and the navigation. */
export function UiProvider({children}: PropsWithChildren): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ErrorBoundary Frame={CenteredPage}>
          <SnackbarProvider>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </SnackbarProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </I18nextProvider>
  );
}
