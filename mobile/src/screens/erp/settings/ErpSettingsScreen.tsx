import {erpConnectionInputSchema, erpOptionsSchema, type ErpSettings} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  Button,
  ErrorNotice,
  FormBody,
  OnlineOnlyNotice,
  QueryState,
  Screen,
  Section,
  SectionHeading,
  useForm,
  useSnackbar,
} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useErpStatus, usePreviewErpConnection, useSaveErpConnection} from '../../../hooks/erp/useErp.ts';
import {useSaveSalesSettings} from '../../../hooks/settings/useSettings.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';
import {AdminOnly} from '../../team/AdminOnly.tsx';
import {ConnectionFields} from './ConnectionFields.tsx';
import {DisconnectButton} from './DisconnectButton.tsx';
import {buildFormInput, createFormValues} from './formValues.ts';
import {MappingFields} from './MappingFields.tsx';
import {OptionFields} from './OptionFields.tsx';
import {PreviewDialog} from './PreviewDialog.tsx';

const formSchema = v.object({...erpConnectionInputSchema.entries, ...erpOptionsSchema.entries});

export function ErpSettingsScreen(): ReactNode {
  const {t} = useTranslation('erp');
  const statusQuery = useErpStatus();
  return (
    <Screen title={t('settings.title')}>
      <AdminOnly>
        <OnlineOnlyNotice />
        <QueryState query={statusQuery}>{status => <ErpSettingsForm storedSettings={status.settings} />}</QueryState>
      </AdminOnly>
    </Screen>
  );
}

function ErpSettingsForm({storedSettings}: {storedSettings: ErpSettings | null}): ReactNode {
  const {t} = useTranslation('erp');
  const navigation = useAppNavigation();
  const {showMessage} = useSnackbar();
  const saveConnection = useSaveErpConnection();
  const saveOptions = useSaveSalesSettings();
  const preview = usePreviewErpConnection();
  const [initial] = useState(useWorkspace());
  const form = useForm({
    initialValues: createFormValues(storedSettings, initial.config),
    schema: formSchema,
    buildInput: values => buildFormInput(storedSettings, values),
    async onSubmit({settings, apiKey, isSameErp, ...options}) {
      // Saving the connection starts a full read of the ERP, which a changed option does not need.
      if (apiKey !== null || JSON.stringify(settings) !== JSON.stringify(storedSettings)) {
        await saveConnection.mutateAsync({settings, apiKey, isSameErp});
      }
      await saveOptions.mutateAsync({initial, settings: options});
      showMessage(t('settings.saved'));
      navigation.goBack();
    },
  });

  async function testConnection(): Promise<void> {
    const result = v.safeParse(erpConnectionInputSchema, buildFormInput(storedSettings, form.values));
    if (result.success) {
      preview.mutate(result.output);
    } else {
      // Submitting an invalid form saves nothing and marks its fields.
      await form.submit();
    }
  }

  return (
    <FormBody form={form}>
      <SectionHeading icon="connection" title={t('settings.connectionHeading')} />
      <Section>
        <ConnectionFields form={form} storedSettings={storedSettings} />
      </Section>
      {form.values.settings.type === 'rest' && <MappingFields form={form} />}
      <Section>
        <ErrorNotice error={preview.error} />
        <Button
          variant="outlined"
          icon="lan-check"
          label={t('settings.test')}
          isLoading={preview.isPending}
          onPress={testConnection}
        />
      </Section>
      <OptionFields form={form} />
      {storedSettings && (
        <Section>
          <DisconnectButton />
        </Section>
      )}
      {preview.data && <PreviewDialog preview={preview.data} onDismiss={preview.reset} />}
    </FormBody>
  );
}
