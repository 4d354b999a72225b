import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable, useColors} from '../components/index.ts';
import {MAX_TEXT_SCALE} from '../constants/fonts.ts';
import {SCREENS_WITHOUT_TAB_BAR, TABS} from './sections.ts';

/** Also pads the bottom inset for the screens that hide the tabs. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const focusedRoute = state.routes[state.index];
  const focusedScreen = getFocusedRouteNameFromRoute(focusedRoute);
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.surface,
  };

  function selectTab(route: {key: string; name: string}): void {
    // The focused tab's stack handles this event by returning to its first screen.
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    navigation.navigate(route.name);
  }

  if (SCREENS_WITHOUT_TAB_BAR.some(name => name === focusedScreen)) {
    return <View style={insetStyle} />;
  }
  return (
    <View role="tablist" style={[styles.bar, insetStyle, {borderColor: colors.divider}]}>
      {TABS.map((tab, index) => {
        const route = state.routes[index];
        const label = t(`tabs.${tab.firstScreen}`);
        const isFocused = route === focusedRoute;
        const color = isFocused ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={label}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(route)}
            style={[styles.tab, {borderColor: isFocused ? colors.primary : colors.transparent}]}>
            <Icon name={tab.icon} color={color} size={24} />
            <Text
              variant={isFocused ? 'label' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_TEXT_SCALE.tabBar}
              style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    maxWidth: 168,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
  },
  label: {fontSize: 12},
});
