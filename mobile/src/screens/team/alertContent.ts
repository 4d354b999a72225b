import type {Alert, SyncEntity} from '@trajin/domain';
import type {TFunction} from 'i18next';
import type {ScreenName, StackParams} from '../../navigation/types.ts';

type SubjectLink = {[Name in ScreenName]: [Name, StackParams[Name]]}[
  'ProductDetail' | 'CustomerDetail' | 'DocumentDetail' | 'SettlementDetail' | 'Installations' | 'VerifactuSettings'];

export function getAlertSummary(t: TFunction<['team', 'sync']>, {kind, details}: Alert): string {
  const entityName = details.entity && t(`sync:entities.${details.entity as SyncEntity}`);
  return t(`alerts.kinds.${kind}.summary`, {replace: {...details, entityName}});
}

/** Returns the screen and params that show what `alert` is about. A quarantined item has no screen. */
export function getSubjectLink({kind, subjectId, details}: Alert): SubjectLink | null {
  switch (kind) {
    case 'negativeStock':
      return ['ProductDetail', {productId: details.productId}];
    case 'duplicateSku':
      return ['ProductDetail', {productId: subjectId}];
    case 'negativeCredit':
    case 'duplicateCustomerCode':
      return ['CustomerDetail', {customerId: subjectId}];
    case 'duplicateConversion':
    case 'duplicateNumber':
    case 'erpTotalMismatch':
      return ['DocumentDetail', {documentId: subjectId}];
    case 'duplicateSettlement':
      return ['SettlementDetail', {settlementId: subjectId}];
    case 'brokenChain':
      return ['DocumentDetail', {documentId: details.invoiceId}];
    case 'clonedInstallation':
    case 'recoveredData':
      return ['Installations', undefined];
    case 'aeatSubmissionBlocked':
      return ['VerifactuSettings', undefined];
    case 'quarantinedItem':
      return null;
  }
}
