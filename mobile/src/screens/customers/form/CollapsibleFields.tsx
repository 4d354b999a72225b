import type {PropsWithChildren, ReactNode} from 'react';
import {CollapsibleSection} from '../../../components/forms/CollapsibleSection.tsx';
import type {CustomerField, CustomerFormState} from './useCustomerForm.ts';

interface CollapsibleFieldsProps extends PropsWithChildren {
  form: CustomerFormState;
  /** The fields among `children`. */
  fields: CustomerField[];
  title: string;
  summary: string;
}

/** Starts collapsed unless one of its fields is required, and expands when one has an error. */
export function CollapsibleFields({form, fields, ...sectionProps}: CollapsibleFieldsProps): ReactNode {
  return (
    <CollapsibleSection
      {...sectionProps}
      isInitiallyExpanded={fields.some(field => form.requiredFields.includes(field))}
      hasError={fields.some(form.getError)}
    />
  );
}
