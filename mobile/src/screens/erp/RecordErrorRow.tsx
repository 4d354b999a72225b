import type {ErpRecordError, RestField} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ListRow, Text, useConfirm, useSnackbar} from '../../components/index.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useDismissErpRecord, useRetryErpRecord} from '../../hooks/erp/useErp.ts';
import {translateErrorCode, translateFieldError} from '../../i18n/translateError.ts';

export function RecordErrorRow({error}: {error: ErpRecordError}): ReactNode {
  const {t} = useTranslation(['erp', 'common']);
  const confirm = useConfirm();
  const {showError} = useSnackbar();
  const retryRecord = useRetryErpRecord();
  const dismissRecord = useDismissErpRecord();
  const {id, direction, entity, code, details} = error;
  const label = error.label || t(`entities.${entity}`);
  const fieldTexts = {
    field: t(`fields.${details.field as RestField}`, {defaultValue: t('recordErrors.otherField')}),
    problem: details.field ? translateFieldError(String(details.reason)) : '',
  };

  async function confirmDismissal(): Promise<void> {
    if (
      await confirm({
        title: t('recordErrors.dismissTitle', {label}),
        message: t('recordErrors.dismissMessage'),
        confirmLabel: t('recordErrors.dismissConfirm'),
      })
    ) {
      dismissRecord.mutate(id, {onError: showError});
    }
  }

  return (
    <ListRow
      title={label}
      details={[error.label !== '' && t(`entities.${entity}`)]}
      badge={{label: t(`directions.${direction}`), tone: direction === 'export' ? 'error' : 'warning'}}>
      <Text>{translateErrorCode(code, {...details, ...fieldTexts})}</Text>
      <View style={styles.actions}>
        {direction === 'export' && (
          <Button
            variant="text"
            label={t('recordErrors.dismiss')}
            accessibilityLabel={`${t('recordErrors.dismiss')}: ${label}`}
            isLoading={dismissRecord.isPending}
            onPress={confirmDismissal}
          />
        )}
        <Button
          variant="outlined"
          label={t('common:actions.retry')}
          accessibilityLabel={`${t('common:actions.retry')}: ${label}`}
          isLoading={retryRecord.isPending}
          onPress={() => retryRecord.mutate(id, {onError: showError})}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm, marginTop: SPACING.xs},
});
