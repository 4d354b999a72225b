import type {ImportRowError} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components/index.ts';
import {translateFieldError} from '../../i18n/translateError.ts';

export function ImportErrorRow({error}: {error: ImportRowError}): ReactNode {
  const {t} = useTranslation('imports');
  const {rowNumber, field, value, code, firstRowNumber} = error;
  return (
    <ListRow
      title={t('review.row', {rowNumber})}
      details={[field && t(`fields.${field}`), value && t('review.quotedValue', {value})]}>
      <Text color="error">{t(`rowErrors.${code}`, {firstRowNumber, defaultValue: translateFieldError(code)})}</Text>
    </ListRow>
  );
}
