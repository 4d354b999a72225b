import type {ReactNode} from 'react';
import {translateError} from '../../i18n/translateError.ts';
import {Notice} from './Notice.tsx';

/** The translated message of `error`, or nothing if there is no error. */
export function ErrorNotice({error}: {error: unknown}): ReactNode {
  return error ? <Notice tone="error" message={translateError(error)} /> : null;
}
