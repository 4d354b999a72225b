import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/index.ts';

export function FreeGoodsWarning(): ReactNode {
  const {t} = useTranslation('editor');
  return (
    <Text variant="label" color="warning">
      {t('line.excessFreeGoods')}
    </Text>
  );
}
