import type {ErpPreview, RestField} from '@trajin/domain';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, Dialog, Notice, Text} from '../../../components/index.ts';
import {translateErrorCode} from '../../../i18n/translateError.ts';

/** Values are shown as they were read, unformatted, because a wrong mapping can put any text into any field. */
export function PreviewDialog({preview, onDismiss}: {preview: ErpPreview; onDismiss(): void}): ReactNode {
  const {t} = useTranslation(['erp', 'common']);
  const hasFailures = preview.sections.some(section => section.failure);
  return (
    <Dialog
      title={t('preview.title')}
      onDismiss={onDismiss}
      actions={[{label: t('common:actions.done'), onPress: onDismiss}]}>
      <Notice
        tone={hasFailures ? 'warning' : 'success'}
        message={hasFailures ? t('preview.partial') : t('preview.success')}
      />
      {preview.sections.map(({entity, rows, failure}) => (
        <Fragment key={entity}>
          <Text role="heading" aria-level={2} variant="strong" color="primary">
            {t(`entities.${entity}`)}
          </Text>
          {failure && <Notice tone="error" message={translateErrorCode(failure.code, failure.details)} />}
          {!failure && rows.length === 0 && <Text color="secondaryText">{t('preview.noRows')}</Text>}
          {rows.map((row, index) => (
            <Card key={index}>
              {Object.entries(row).map(([field, value]) => (
                <DetailRow
                  key={field}
                  label={t(`fields.${field as RestField}`)}
                  value={value || t('preview.emptyValue')}
                  valueColor={value ? undefined : 'secondaryText'}
                />
              ))}
            </Card>
          ))}
        </Fragment>
      ))}
    </Dialog>
  );
}
