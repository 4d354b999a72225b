import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable, useColors} from '../../components/index.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';

export type Pane = 'catalog' | 'lines';

export interface PaneTabsProps {
  pane: Pane;
  lineCount: number;
  onChange(pane: Pane): void;
}

export function PaneTabs({pane, lineCount, onChange}: PaneTabsProps): ReactNode {
  const {t} = useTranslation('editor');
  const colors = useColors();
  const tabs = [
    {name: 'catalog', icon: 'package-variant-closed', label: t('catalog.title')},
    {name: 'lines', icon: 'cart-outline', label: t('lines.title', {lineCount})},
  ] as const;
  return (
    <View role="tablist" style={[styles.tabs, {backgroundColor: colors.surface}]}>
      {tabs.map(({name, icon, label}) => {
        const isSelected = name === pane;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(name)}
            style={[styles.tab, {borderColor: isSelected ? colors.primary : colors.divider}]}>
            <Icon name={icon} color={color} size={20} />
            <Text
              variant={isSelected ? 'strong' : 'medium'}
              color={color}
              maxFontSizeMultiplier={MAX_TEXT_SCALE.topBar}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderBottomWidth: 2,
  },
});
