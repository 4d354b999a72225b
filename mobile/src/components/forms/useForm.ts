import {DomainError, getIssueReason} from '@trajin/domain';
import {getIn, useFormik, type FormikErrors, type FormikValues} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {translateError, translateFieldError} from '../../i18n/translateError.ts';

/** Translated messages by dot path. */
type FieldErrors = Record<string, string | undefined>;

interface FormOptions<Values, Schema extends v.GenericSchema> {
  /** What the fields hold: typed text, booleans and chosen options. */
  initialValues: Values;
  schema: Schema;
  /** Builds the schema's input from the values. An issue is shown at the field that has the same path. */
  buildInput?(values: Values): unknown;
  /** A thrown DomainError is shown at the field that `details.field` names, or else as the form's error. */
  onSubmit(input: v.InferOutput<Schema>): unknown;
}

export interface FormStatus {
  /** False while the form is submitting, so that `onSubmit` can navigate away. */
  hasUnsavedChanges: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed, translated. */
  errorMessage: string | undefined;
  submit(): Promise<void>;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Returns the props that connect a field component to `values[name]`. */
  bindField<Name extends keyof Values & string>(
    name: Name,
  ): {value: Values[Name]; onChange(value: Values[Name]): void; error: string | undefined};
  setValues(changes: Partial<Values>): void;
  getError(path: string): string | undefined;
}

function validateInput(schema: v.GenericSchema, input: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of v.safeParse(schema, input).issues ?? []) {
    errors[v.getDotPath(issue) ?? ''] ??= translateFieldError(getIssueReason(issue), issue.requirement);
  }
  return errors;
}

function getFieldErrors(error: unknown, values: FormikValues): FieldErrors | null {
  if (!(error instanceof DomainError)) {
    return null;
  }
  const {field, reason} = error.details;
  if (typeof field !== 'string' || field === '' || getIn(values, field) === undefined) {
    return null;
  }
  return {[field]: error.code === 'invalidInput' ? translateFieldError(String(reason)) : translateError(error)};
}

/** Formik with a valibot schema. Errors appear at the first submission and then follow each edit. */
export function useForm<Values extends FormikValues, Schema extends v.GenericSchema>({
  initialValues,
  schema,
  buildInput = values => values,
  onSubmit,
}: FormOptions<Values, Schema>): Form<Values> {
  const {t} = useTranslation();
  const [submitError, setSubmitError] = useState<unknown>(null);
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate: values => validateInput(schema, buildInput(values)),
    async onSubmit(values, helpers) {
      try {
        await onSubmit(v.parse(schema, buildInput(values)));
        helpers.resetForm({values});
      } catch (error) {
        const fieldErrors = getFieldErrors(error, values);
        if (fieldErrors) {
          helpers.setErrors(fieldErrors as FormikErrors<Values>);
        } else {
          setSubmitError(error);
        }
      }
    },
  });
  const errors = formik.errors as FieldErrors;

  const revalidateValues = useEffectEvent((values: Values) => {
    if (formik.submitCount > 0) {
      void formik.validateForm(values);
    }
  });
  useEffect(() => revalidateValues(formik.values), [formik.values]);

  function setValues(changes: FormikValues): void {
    for (const [name, value] of Object.entries(changes)) {
      void formik.setFieldValue(name, value, false);
    }
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await formik.submitForm();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const validationMessage = Object.keys(errors).length > 0 ? t('form.invalid') : undefined;
  return {
    values: formik.values,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    isSubmitting: formik.isSubmitting,
    errorMessage: submitError ? translateError(submitError) : (errors[''] ?? validationMessage),
    submit,
    setValues,
    getError: path => errors[path],
    bindField: name => ({
      value: formik.values[name],
      onChange: value => setValues({[name]: value}),
      error: errors[name],
    }),
  };
}
