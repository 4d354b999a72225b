import {canCreateRow} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, SectionHeading} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useCertificateValidity} from '../../hooks/verifactu/useSubmission.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {TodayOverview} from '../../services/today/todayOverview.ts';
import {StopNumber} from '../routes/StopNumber.tsx';

interface Step {
  name: 'erp' | 'product' | 'customer' | 'certificate' | 'invoice';
  isDone: boolean;
  onPress(): void;
}

/** Leads the admin of a new company to its first invoice. */
export function FirstSteps({
  overview: {hasProducts, hasCustomers, hasDocuments},
}: {
  overview: TodayOverview;
}): ReactNode {
  const {t} = useTranslation('today');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const hasCertificate = useCertificateValidity() !== null;
  const canAddProducts = canCreateRow(workspace, 'products');
  const catalogSteps: Step[] = canAddProducts
    ? [
        {name: 'product', isDone: hasProducts, onPress: () => navigation.navigate('ProductForm')},
        {name: 'customer', isDone: hasCustomers, onPress: () => navigation.navigate('CustomerForm')},
      ]
    : [{name: 'erp', isDone: hasProducts, onPress: () => navigation.navigate('ErpConnection')}];
  const verifactuSteps: Step[] = workspace.company.verifactu
    ? [{name: 'certificate', isDone: hasCertificate, onPress: () => navigation.navigate('VerifactuSettings')}]
    : [];
  const steps: Step[] = [
    ...catalogSteps,
    ...verifactuSteps,
    {name: 'invoice', isDone: hasDocuments, onPress: () => navigation.navigate('DocumentEditor', {type: 'invoice'})},
  ];
  return (
    <>
      <SectionHeading
        icon="flag-outline"
        title={t('firstSteps.title')}
        action={
          canAddProducts ? {label: t('firstSteps.import'), onPress: () => navigation.navigate('Import')} : undefined
        }
      />
      {steps.map(({name, isDone, onPress}, index) => (
        <ListRow
          key={name}
          leading={<StopNumber position={index + 1} variant={isDone ? 'productive' : 'pending'} />}
          title={t(`firstSteps.steps.${name}`)}
          details={[t(`firstSteps.hints.${name}`)]}
          badge={isDone ? {label: t('firstSteps.done'), tone: 'success'} : undefined}
          hasChevron
          onPress={onPress}
        />
      ))}
    </>
  );
}
