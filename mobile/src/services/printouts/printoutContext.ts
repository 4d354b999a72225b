import type {Company, Customer, Language} from '@trajin/domain';
import type {TFunction} from 'i18next';
import {i18n} from '../../i18n/i18n.ts';
import type {Workspace} from '../workspace.ts';
import type {PrintedParty, PrintedValue, Printout} from './printout.ts';

type CompanySettings = Pick<Workspace, 'config'> & {company: Company};
type OptionalText = string | null | undefined | false;

export interface PrintoutContext extends CompanySettings {
  language: Language;
  t: TFunction<['printing', 'common', 'documents']>;
}

export function createPrintoutContext({company, config}: CompanySettings, language: Language): PrintoutContext {
  return {company, config, language, t: i18n.getFixedT(language, ['printing', 'common', 'documents'])};
}

export function listTexts(...texts: OptionalText[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}

/** Skips the entries that have no value. */
export function listValues(...entries: [label: string, value: OptionalText][]): PrintedValue[] {
  return entries.flatMap(([label, value]) => (value ? [{label, value}] : []));
}

export function describeIssuer(
  {t}: PrintoutContext,
  issuer: Pick<Company, 'name' | 'taxId' | 'address' | 'phone' | 'email'>,
): PrintedParty {
  const {name, taxId, address, phone, email} = issuer;
  return {name, details: listTexts(t('taxId', {taxId}), address, phone && t('phone', {phone}), email)};
}

export function describeCustomer(
  {t}: PrintoutContext,
  customer: Pick<Customer, 'name' | 'tradeName' | 'taxId' | 'address'> | null,
): Printout['recipient'] {
  if (customer === null) {
    return null;
  }
  const {name, tradeName, taxId, address} = customer;
  return {
    label: t('customer'),
    name,
    details: listTexts(tradeName !== name && tradeName, taxId && t('taxId', {taxId}), address),
  };
}

export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
