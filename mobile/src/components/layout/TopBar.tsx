import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING, TOP_BAR_HEIGHT} from '../../constants/spacing.ts';
import {IconButton, type IconButtonProps} from '../basics/IconButton.tsx';
import {Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';

export interface TopBarProps {
  title: string;
  leadingAction?: IconButtonProps;
  /** Up to three. `false` entries are skipped, so an action can be conditional. */
  actions?: (IconButtonProps | false)[];
}

export function TopBar({title, leadingAction, actions = []}: TopBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, {backgroundColor: colors.topBar}]}>
      {leadingAction && <IconButton color="onTopBar" {...leadingAction} />}
      <Text
        role="heading"
        variant="title"
        color="onTopBar"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.topBar}
        style={[styles.title, !leadingAction && styles.firstTitle]}>
        {title}
      </Text>
      {actions.map(action => action && <IconButton key={action.label} color="onTopBar" {...action} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs},
  title: {flex: 1, marginHorizontal: SPACING.xs},
  firstTitle: {marginLeft: SPACING.md},
});
