import type {ReactNode} from 'react';
import type {InputModeOptions} from 'react-native';
import {TextField} from '../../../components/index.ts';
import {bindSetting, type ErpForm} from './formValues.ts';

export interface SettingFieldProps {
  form: ErpForm;
  path: string;
  label: string;
  hint?: string;
  inputMode?: InputModeOptions;
}

/** A field for technical text, which the keyboard must not capitalize or correct. */
export function SettingField({form, path, ...fieldProps}: SettingFieldProps): ReactNode {
  return <TextField autoCapitalize="none" autoCorrect={false} {...fieldProps} {...bindSetting(form, path)} />;
}
