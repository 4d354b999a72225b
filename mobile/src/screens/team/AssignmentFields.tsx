import {ROLES, type User} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, RadioGroup, SelectField, type Form} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';

export interface AssignmentFieldsProps {
  form: Form<Pick<User, 'role' | 'vanWarehouseId'>>;
  isLastAdmin?: boolean;
}

export function AssignmentFields({form, isLastAdmin}: AssignmentFieldsProps): ReactNode {
  const {t} = useTranslation(['team', 'common']);
  const vans = useWorkspace().warehouses.filter(({kind}) => kind === 'van');
  return (
    <>
      {isLastAdmin ? (
        <Notice message={t('errors.lastAdmin')} />
      ) : (
        <RadioGroup
          label={t('users.role')}
          options={ROLES.map(role => ({
            value: role,
            label: t(`common:roles.${role}`),
            description: t(`users.roleHints.${role}`),
          }))}
          {...form.bindField('role')}
        />
      )}
      <SelectField
        label={t('users.van')}
        options={[
          {value: null, label: t('users.noVan'), description: t('users.noVanHint')},
          ...vans.map(van => ({value: van.id, label: van.name})),
        ]}
        {...form.bindField('vanWarehouseId')}
      />
    </>
  );
}
