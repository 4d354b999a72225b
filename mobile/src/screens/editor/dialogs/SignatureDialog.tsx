import {nameSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useGuardedDismissal} from '../../../components/forms/useDiscardGuard.ts';
import {
  Button,
  ButtonRow,
  DialogFrame,
  Footer,
  parseText,
  ScrollBody,
  Section,
  TextField,
  useForm,
} from '../../../components/index.ts';
import {useEditor} from '../../../hooks/editor/useEditor.ts';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible.ts';
import type {DismissProps} from './dialogRequest.ts';
import {SIGNATURE_BOX, SignaturePad} from './SignaturePad.tsx';

const signingSchema = v.object({signerName: v.nullable(nameSchema), path: v.string()});

export function SignatureDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {signature} = editor.state.content;
  const form = useForm({
    initialValues: {signerName: signature?.signerName ?? '', path: signature?.path ?? ''},
    schema: signingSchema,
    buildInput: values => ({...values, signerName: parseText(values.signerName)}),
    onSubmit(signing) {
      editor.setDetails({signature: signing.path === '' ? null : {...signing, ...SIGNATURE_BOX}});
      onDismiss();
    },
  });
  const requestDismissal = useGuardedDismissal(form.hasUnsavedChanges, onDismiss);

  // The pad is outside the scrolling content, which would take over its vertical strokes.
  return (
    <DialogFrame title={t('signature.title')} onDismiss={requestDismissal}>
      {!isKeyboardVisible && <SignaturePad path={form.values.path} onChange={path => form.setValues({path})} />}
      <ScrollBody>
        <Section>
          <TextField
            label={t('signature.signerName')}
            hint={t('signature.hint')}
            autoCapitalize="words"
            {...form.bindField('signerName')}
          />
        </Section>
      </ScrollBody>
      <Footer>
        <ButtonRow>
          <Button variant="outlined" label={t('signature.clear')} onPress={() => form.setValues({path: ''})} />
          <Button
            variant="confirm"
            label={t('common:actions.save')}
            disabled={form.values.path === '' && signature === null}
            onPress={form.submit}
          />
        </ButtonRow>
      </Footer>
    </DialogFrame>
  );
}
