import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {getLanguage} from '../../i18n/language.ts';
import {useRuntime} from '../core/index.ts';

/** Opens the server's sign-in pages in the app's language. */
export function useSignIn(onError?: (error: Error) => void): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({mutationFn: () => runtime.signIn(getLanguage()), onError});
}
