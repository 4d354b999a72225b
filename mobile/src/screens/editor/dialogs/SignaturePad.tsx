import {LIMITS} from '@trajin/domain';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {Text, useColors} from '../../../components/index.ts';
import {MAX_TEXT_SCALE} from '../../../constants/fonts.ts';
import {SPACING} from '../../../constants/spacing.ts';

/** The coordinate system of a stored signature, whatever the size of the screen. */
export const SIGNATURE_BOX = {width: 600, height: 280};
const BASELINE_Y = 220;

export interface SignaturePadProps {
  /** SVG path data. */
  path: string;
  /** Called at the end of each stroke. */
  onChange(path: string): void;
}

function clampCoordinate(value: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, 0), maximum));
}

export function SignaturePad({path, onChange}: SignaturePadProps): ReactNode {
  const {t} = useTranslation('editor');
  const colors = useColors();
  const [scale, setScale] = useState(1);
  // Touch events can arrive faster than renders, so the ref holds the stroke and the state only draws it.
  const strokeRef = useRef('');
  const [drawnStroke, setDrawnStroke] = useState('');

  function getPoint({nativeEvent}: GestureResponderEvent): string {
    const x = clampCoordinate(nativeEvent.locationX * scale, SIGNATURE_BOX.width);
    const y = clampCoordinate(nativeEvent.locationY * scale, SIGNATURE_BOX.height);
    return `${x} ${y}`;
  }

  function extendStroke(commands: string): void {
    if (path.length + strokeRef.current.length + commands.length <= LIMITS.signatureLength) {
      strokeRef.current += commands;
      setDrawnStroke(strokeRef.current);
    }
  }

  function endStroke(): void {
    onChange(path + strokeRef.current);
    strokeRef.current = '';
    setDrawnStroke('');
  }

  return (
    <View
      accessible
      aria-label={t('signature.pad')}
      onLayout={event => setScale(SIGNATURE_BOX.width / event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => extendStroke(`M${getPoint(event)}L${getPoint(event)}`)}
      onResponderMove={event => extendStroke(`L${getPoint(event)}`)}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
      style={[styles.pad, {backgroundColor: colors.contextRow}]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}>
        <Line
          x1={SPACING.xxl}
          x2={SIGNATURE_BOX.width - SPACING.xxl}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.outline}
        />
        <Path
          d={path + drawnStroke}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text
        variant="caption"
        color="secondaryText"
        align="center"
        selectable={false}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.topBar}
        style={styles.prompt}>
        {t('signature.prompt')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: SIGNATURE_BOX.width,
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    alignSelf: 'center',
    pointerEvents: 'box-only',
  },
  prompt: {position: 'absolute', right: 0, bottom: SPACING.sm, left: 0},
});
