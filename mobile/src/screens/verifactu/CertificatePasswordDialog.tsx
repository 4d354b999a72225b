import {certificateUploadSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow, FormDialog, TextField, useForm, useSnackbar} from '../../components/index.ts';
import {useUploadCertificate} from '../../hooks/verifactu/useSubmission.ts';
import type {FileContent} from '../../platform/types.ts';

export interface CertificatePasswordDialogProps {
  file: FileContent;
  onDismiss(): void;
}

export function CertificatePasswordDialog({file, onDismiss}: CertificatePasswordDialogProps): ReactNode {
  const {t} = useTranslation('verifactu');
  const {showMessage} = useSnackbar();
  const upload = useUploadCertificate();
  const form = useForm({
    initialValues: {password: ''},
    schema: certificateUploadSchema,
    buildInput: ({password}) => ({pkcs12: file.base64, password}),
    async onSubmit(input) {
      await upload.mutateAsync(input);
      onDismiss();
      showMessage(t('certificate.saved'));
    },
  });
  return (
    <FormDialog title={t('certificate.upload')} form={form} onDismiss={onDismiss}>
      <DetailRow label={t('certificate.file')} value={file.fileName} />
      <TextField
        label={t('certificate.password')}
        hint={t('certificate.passwordHint')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
    </FormDialog>
  );
}
