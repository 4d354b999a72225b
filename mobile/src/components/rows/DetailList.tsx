import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';
import {Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';

export interface DetailListProps {
  /** Empty entries are skipped. */
  details: readonly (string | null | undefined | false)[];
}

/** Grey details split by thin bars. */
export function DetailList({details}: DetailListProps): ReactNode {
  const colors = useColors();
  const texts = details.filter(Boolean);
  return (
    <View style={styles.list}>
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="caption"
          color="secondaryText"
          style={index < texts.length - 1 && [styles.separated, {borderColor: colors.divider}]}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  separated: {paddingRight: SPACING.sm, borderRightWidth: 1},
});
