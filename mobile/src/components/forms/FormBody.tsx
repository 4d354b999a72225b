import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button.tsx';
import {Notice} from '../feedback/Notice.tsx';
import {Footer} from '../layout/Footer.tsx';
import {ScrollBody} from '../layout/ScrollBody.tsx';
import {useDiscardGuard} from './useDiscardGuard.ts';
import type {FormStatus} from './useForm.ts';

export interface FormBodyProps extends PropsWithChildren {
  form: FormStatus;
  /** The default is "Save". */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
}

/** Scrolling fields above the form's error and its pinned submit button. */
export function FormLayout({form, submitLabel, isSubmitDisabled, children}: FormBodyProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ScrollBody isNarrow>{children}</ScrollBody>
      <Footer>
        {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
        <Button
          variant="confirm"
          label={submitLabel ?? t('actions.save')}
          disabled={isSubmitDisabled}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </Footer>
    </>
  );
}

/** The body of a routed form screen: FormLayout with the discard guard. */
export function FormBody(bodyProps: FormBodyProps): ReactNode {
  useDiscardGuard(bodyProps.form.hasUnsavedChanges);
  return <FormLayout {...bodyProps} />;
}
