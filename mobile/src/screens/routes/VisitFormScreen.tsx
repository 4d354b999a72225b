import {getDisplayName, visitInputSchema, type Customer, type Visit} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ContextRow,
  FormBody,
  parseText,
  QueryState,
  RadioGroup,
  Screen,
  Section,
  TextField,
  useForm,
  useSnackbar,
} from '../../components/index.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useLogVisit, useVisitedCustomer} from '../../hooks/routes/useRoutes.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

// A sale marks its stop by itself, so most logged visits had no order.
const OUTCOMES: Visit['outcome'][] = ['noOrder', 'closed', 'order'];

export function VisitFormScreen({route}: ScreenProps<'VisitForm'>): ReactNode {
  const {t} = useTranslation('routes');
  return (
    <Screen title={t('visit.title')}>
      <QueryState query={useVisitedCustomer(route.params.customerId)}>
        {customer => <VisitForm customer={customer} />}
      </QueryState>
    </Screen>
  );
}

function VisitForm({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation(['routes', 'common']);
  const navigation = useAppNavigation();
  const {isReadOnly} = useSession();
  const {showMessage} = useSnackbar();
  const mutation = useLogVisit();
  const form = useForm({
    initialValues: {outcome: OUTCOMES[0], note: ''},
    schema: visitInputSchema,
    buildInput: ({outcome, note}) => ({customerId: customer.id, outcome, note: parseText(note)}),
    async onSubmit(input) {
      await mutation.mutateAsync(input);
      showMessage(t('visit.saved'));
      navigation.goBack();
    },
  });
  return (
    <>
      <ContextRow icon="account-outline" label={t('visit.customer')} value={getDisplayName(customer)} />
      <FormBody form={form} isSubmitDisabled={isReadOnly}>
        <Section>
          <RadioGroup
            label={t('visit.outcome')}
            options={OUTCOMES.map(value => ({
              value,
              label: t(`common:visitOutcomes.${value}`),
              description: t(`visit.hints.${value}`),
            }))}
            {...form.bindField('outcome')}
          />
          <TextField label={t('visit.note')} multiline {...form.bindField('note')} />
        </Section>
      </FormBody>
    </>
  );
}
