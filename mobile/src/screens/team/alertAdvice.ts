import type {Alert} from '@trajin/domain';
import type {TFunction} from 'i18next';

/** By the error code of a quarantined item. The cause of any other code cannot be removed in the app. */
const QUARANTINE_REMEDIES: Partial<Record<string, 'sendDependency' | 'restorePermission'>> = {
  missingReference: 'sendDependency',
  forbidden: 'restorePermission',
};

export function getAlertAdvice(t: TFunction<['team', 'sync']>, {kind, details}: Alert): string {
  const advice = t(`alerts.kinds.${kind}.advice`);
  if (kind !== 'quarantinedItem') {
    return advice;
  }
  const remedy = QUARANTINE_REMEDIES[details.errorCode] ?? 'contactOperator';
  return `${advice} ${t(`quarantine.remedies.${remedy}`)}`;
}
