import {createId, routeInputSchema, type Customer} from '@trajin/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Columns,
  FormFooter,
  QueryState,
  Screen,
  Section,
  SelectField,
  TextField,
  TwoPane,
  useConfirm,
  useDiscardGuard,
  useForm,
  useLayout,
  useSnackbar,
} from '../../../components/index.ts';
import {useSession, useWorkspace} from '../../../hooks/core/index.ts';
import {useDeleteRoute, useInactiveUserIds, useRouteOverview, useSaveRoute} from '../../../hooks/routes/useRoutes.ts';
import {useNameOptions} from '../../../hooks/useNameOptions.ts';
import type {ScreenProps} from '../../../navigation/types.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';
import type {EditedRoute} from '../../../services/routes/saveRoute.ts';
import {AdminOnly} from '../../team/AdminOnly.tsx';
import {StopMap} from '../StopMap.tsx';
import {StopsField} from './StopsField.tsx';
import {WeekdayField} from './WeekdayField.tsx';

type InitialRoute = Omit<EditedRoute, 'customerIds' | 'deleted'> & {customers: Customer[]};

export function RouteFormScreen({route: {params}}: ScreenProps<'RouteForm'>): ReactNode {
  const {t} = useTranslation('routes');
  const {user} = useWorkspace();
  return (
    <Screen title={params?.routeId ? t('form.editTitle') : t('form.newTitle')}>
      <AdminOnly>
        {params?.routeId ? (
          <StoredRouteForm routeId={params.routeId} />
        ) : (
          <RouteForm isNew initialRoute={{id: createId(), name: '', userId: user.id, weekdays: [], customers: []}} />
        )}
      </AdminOnly>
    </Screen>
  );
}

function StoredRouteForm({routeId}: {routeId: string}): ReactNode {
  return <QueryState query={useRouteOverview(routeId)}>{route => <RouteForm initialRoute={route} />}</QueryState>;
}

function RouteForm({initialRoute, isNew = false}: {initialRoute: InitialRoute; isNew?: boolean}): ReactNode {
  const {t} = useTranslation(['routes', 'common']);
  const navigation = useAppNavigation();
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const saveMutation = useSaveRoute();
  const deleteMutation = useDeleteRoute();
  // The edit keeps the version that it started from, so the server detects a change that is pulled meanwhile.
  const [{id, version, name, userId, weekdays, customers}] = useState(initialRoute);
  const inactiveUserIds = useInactiveUserIds();
  const userOptions = useNameOptions('users').filter(({value}) => value === userId || !inactiveUserIds.includes(value));

  const form = useForm({
    initialValues: {name, userId, weekdays, customers},
    schema: routeInputSchema,
    buildInput: values => ({...values, customerIds: values.customers.map(customer => customer.id)}),
    async onSubmit(input) {
      await saveMutation.mutateAsync({...input, id, version, deleted: false});
      navigation.goBack();
    },
  });

  function leaveDeletedRoute(): void {
    showMessage(t('form.deleted'));
    navigation.popTo('RouteList');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle', {name}),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMutation.mutateAsync(id).then(leaveDeletedRoute, showError);
    }
  }

  const isDeleting = deleteMutation.isPending || deleteMutation.isSuccess;
  useDiscardGuard(form.hasUnsavedChanges && !isDeleting);
  // Typing in a field must not render every marker again.
  const stopMap = useMemo(() => <StopMap customers={form.values.customers} />, [form.values.customers]);

  const fields = (
    <Section>
      <Columns minColumnWidth={200}>
        <TextField label={t('form.name')} {...form.bindField('name')} />
        <SelectField<string | null>
          label={t('form.user')}
          options={[...userOptions, {value: null, label: t('unassigned')}]}
          {...form.bindField('userId')}
        />
      </Columns>
      <WeekdayField label={t('form.weekdays')} hint={t('form.weekdaysHint')} {...form.bindField('weekdays')} />
    </Section>
  );
  const deleteButton = !isNew && (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={t('form.delete')}
      disabled={isReadOnly}
      isLoading={isDeleting}
      onPress={confirmDeletion}
    />
  );
  return (
    <TwoPane
      leftRatio={0.5}
      left={
        <>
          <StopsField
            value={form.values.customers}
            onChange={value => form.setValues({customers: value})}
            header={fields}
            footer={deleteButton}
          />
          <FormFooter form={form} isSubmitDisabled={isReadOnly || isDeleting} />
        </>
      }
      right={isTwoPane && stopMap}
    />
  );
}
