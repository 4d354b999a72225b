import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button.tsx';
import {Notice} from '../feedback/Notice.tsx';
import {Footer} from '../layout/Footer.tsx';
import {ScrollBody} from '../layout/ScrollBody.tsx';
import {useDiscardGuard} from './useDiscardGuard.ts';
import type {FormStatus} from './useForm.ts';

interface FormFooterProps {
  form: FormStatus;
  /** The default is "Save". */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
}

export type FormBodyProps = PropsWithChildren<FormFooterProps>;

/** The form's error and its pinned submit button. */
export function FormFooter({form, submitLabel, isSubmitDisabled}: FormFooterProps): ReactNode {
  const {t} = useTranslation();
  return (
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
  );
}

/** Scrolling fields above a FormFooter. */
export function FormLayout({children, ...footerProps}: FormBodyProps): ReactNode {
  return (
    <>
      <ScrollBody isNarrow>{children}</ScrollBody>
      <FormFooter {...footerProps} />
    </>
  );
}

/** The body of a routed form screen: FormLayout with the discard guard. */
export function FormBody(bodyProps: FormBodyProps): ReactNode {
  useDiscardGuard(bodyProps.form.hasUnsavedChanges);
  return <FormLayout {...bodyProps} />;
}
