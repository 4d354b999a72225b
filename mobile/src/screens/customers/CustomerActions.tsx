import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Columns, Footer, MaxTextScaleContext, type ButtonProps} from '../../components/index.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {CustomerOverview} from '../../services/customers/customerOverview.ts';

const MIN_ROW_WIDTH = 320;

/** Pinned, so that each action is one tap away. A due delivery comes first, or else the customer's usual document. */
export function CustomerActions({overview: {customer, dueOrderId}}: {overview: CustomerOverview}): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const navigation = useAppNavigation();
  const customerId = customer.id;
  const [mainType, ...otherTypes] =
    customer.invoicingMode === 'monthly'
      ? (['deliveryNote', 'order', 'invoice'] as const)
      : (['invoice', 'order', 'deliveryNote'] as const);

  const saleButton: ButtonProps = {
    label: t(`actions.${mainType}`),
    onPress: () => navigation.navigate('DocumentEditor', {type: mainType, customerId}),
  };
  const mainButton: ButtonProps =
    dueOrderId === null
      ? saleButton
      : {
          label: t('actions.deliverOrder'),
          onPress: () => navigation.navigate('DocumentEditor', {type: 'deliveryNote', sourceDocId: dueOrderId}),
        };
  const paymentButton: ButtonProps = {
    variant: 'confirm',
    label: t('actions.recordPayment'),
    onPress: () => navigation.navigate('PaymentEntry', {customerId}),
  };
  const secondaryTypes = dueOrderId === null ? otherTypes : [mainType, ...otherTypes];
  const otherSaleButtons = secondaryTypes.map((type): ButtonProps => ({
    variant: 'outlined',
    label: t(`common:documentTypes.${type}`),
    accessibilityLabel: t(`actions.${type}`),
    onPress: () => navigation.navigate('DocumentEditor', {type, customerId}),
  }));
  const visitButton: ButtonProps = {
    variant: 'outlined',
    label: t('actions.visit'),
    accessibilityLabel: t('actions.logVisit'),
    onPress: () => navigation.navigate('VisitForm', {customerId}),
  };
  return (
    <Footer>
      <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
        <Columns minColumnWidth={MIN_ROW_WIDTH}>
          <ActionRow buttons={customer.deleted ? [paymentButton] : [mainButton, paymentButton]} />
          {!customer.deleted && <ActionRow buttons={[...otherSaleButtons, visitButton]} />}
        </Columns>
      </MaxTextScaleContext>
    </Footer>
  );
}

/** Unlike ButtonRow it sets no minimum width, so three short labels fit a small phone. */
function ActionRow({buttons}: {buttons: ButtonProps[]}): ReactNode {
  const {isReadOnly} = useSession();
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.label} style={styles.cell}>
          <Button {...button} disabled={isReadOnly} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
