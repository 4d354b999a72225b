import {createIntegerSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Button, FormDialog, NumberField, parseNumber, useForm} from '../../../components/index.ts';

interface StopDialogProps {
  name: string;
  /** Starts at 1. */
  position: number;
  stopCount: number;
  onMove(position: number): void;
  onRemove(): void;
  onDismiss(): void;
}

/** Moves a stop to any position, or removes it. */
export function StopDialog({name, position, stopCount, onMove, onRemove, onDismiss}: StopDialogProps): ReactNode {
  const {t} = useTranslation('routes');
  const form = useForm({
    initialValues: {position: String(position)},
    schema: v.object({position: createIntegerSchema(1, stopCount)}),
    buildInput: values => ({position: parseNumber(values.position)}),
    onSubmit(input) {
      onDismiss();
      onMove(input.position);
    },
  });

  function removeStop(): void {
    onDismiss();
    onRemove();
  }

  return (
    <FormDialog title={name} form={form} submitLabel={t('stops.move')} onDismiss={onDismiss}>
      <NumberField
        label={t('stops.position')}
        hint={t('stops.positionHint', {stopCount})}
        {...form.bindField('position')}
      />
      <Button variant="danger" icon="map-marker-remove-outline" label={t('stops.remove')} onPress={removeStop} />
    </FormDialog>
  );
}
