import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Overlay} from '../components/dialogs/Overlay.tsx';
import {
  Icon,
  IconButton,
  Logo,
  MaxTextScaleContext,
  Text,
  Touchable,
  useColors,
  useLayout,
  type IconButtonProps,
} from '../components/index.ts';
import {MAX_TEXT_SCALE} from '../constants/fonts.ts';
import {RADIUS, SPACING, TOUCH_TARGET} from '../constants/spacing.ts';
import {useWorkspace} from '../hooks/core/index.ts';
import {listMenuSections} from './sections.ts';
import type {ScreenName} from './types.ts';
import {useSignOut} from './useSignOut.ts';

const MENU_WIDTH = 320;

export interface SideMenuProps {
  onSelect(screen: ScreenName): void;
  onDismiss(): void;
}

function MenuItem({icon, label, onPress}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.item}>
      <Icon name={icon} color="onTopBarMuted" />
      <Text variant="medium" color="onTopBar">
        {label}
      </Text>
    </Touchable>
  );
}

export function SideMenu({onSelect, onDismiss}: SideMenuProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {fontScale} = useLayout();
  const insets = useSafeAreaInsets();
  const {user, company} = useWorkspace();
  const signOut = useSignOut();
  const sections = listMenuSections(user.role, company.mode);
  const insetStyle = {paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left};
  return (
    <Overlay label={t('menu.label')} onDismiss={onDismiss}>
      <View
        style={[
          styles.menu,
          insetStyle,
          {width: MENU_WIDTH * fontScale + insets.left, backgroundColor: colors.topBar},
        ]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Logo variant="menu" />
            <IconButton icon="close" color="onTopBar" label={t('actions.close')} onPress={onDismiss} />
          </View>
          <View style={[styles.account, {backgroundColor: colors.topBarHighlight}]}>
            <MaxTextScaleContext value={MAX_TEXT_SCALE.pinned}>
              <Text variant="heading" color="onTopBar">
                {user.name}
              </Text>
              <Text variant="caption" color="onTopBarMuted">
                {user.email}
              </Text>
              <Text variant="medium" color="onTopBar" style={styles.company}>
                {company.name}
              </Text>
              <Text variant="caption" color="onTopBarMuted">
                {t(`roles.${user.role}`)}
              </Text>
            </MaxTextScaleContext>
          </View>
          <View style={styles.sections}>
            {sections.map(({screen, icon}) => (
              <MenuItem
                key={screen}
                icon={icon}
                label={t(`menu.sections.${screen}`)}
                onPress={() => onSelect(screen)}
              />
            ))}
          </View>
          <View style={[styles.signOut, {borderColor: colors.onTopBarMuted}]}>
            <MenuItem icon="logout" label={t('actions.signOut')} onPress={signOut} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: {flex: 1, maxWidth: '92%'},
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  account: {padding: SPACING.md, borderRadius: RADIUS.card},
  company: {marginTop: SPACING.sm},
  sections: {flexGrow: 1},
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  signOut: {borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
});
