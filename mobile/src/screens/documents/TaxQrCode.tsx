import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {Text} from '../../components/index.ts';
import {LIGHT_COLORS} from '../../constants/colors.ts';
import {TAX_QR_LEGENDS} from '../../constants/taxQr.ts';
import {useQrPath} from '../../hooks/documents/useQrPath.ts';

const SIZE = 132;
const QUIET_ZONE_MODULE_COUNT = 4;

export interface TaxQrCodeProps {
  payload: string;
}

/** Dark on white in both themes, because many readers cannot decode an inverted code. */
export function TaxQrCode({payload}: TaxQrCodeProps): ReactNode {
  const {t} = useTranslation('documents');
  const {path, moduleCount} = useQrPath(payload);
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const side = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  return (
    <View accessible role="img" aria-label={t('detail.taxQr')} style={styles.code}>
      <Text variant="caption">{TAX_QR_LEGENDS.above}</Text>
      <Svg width={SIZE} height={SIZE} viewBox={`${origin} ${origin} ${side} ${side}`}>
        <Rect x={origin} y={origin} width={side} height={side} fill={LIGHT_COLORS.surface} />
        <Path d={path} fill="none" stroke={LIGHT_COLORS.text} strokeWidth={1} />
      </Svg>
      <Text variant="label">{TAX_QR_LEGENDS.below}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {maxWidth: '100%', alignItems: 'center'},
});
