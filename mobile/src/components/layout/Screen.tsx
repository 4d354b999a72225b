import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {createContext, useContext, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconButtonProps} from '../basics/IconButton.tsx';
import {ScreenFrame} from './ScreenFrame.tsx';
import type {TopBarProps} from './TopBar.tsx';

export const OpenMenuContext = createContext(() => {});

/** The root of every routed screen. The first screen of a tab gets the menu button; the others get Back. */
export function Screen({children, ...topBarProps}: PropsWithChildren<TopBarProps>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const openMenu = useContext(OpenMenuContext);
  const isFirstScreen = useNavigationState(state => state.routes[0].key === route.key);
  const defaultAction: IconButtonProps = isFirstScreen
    ? {icon: 'menu', label: t('actions.openMenu'), onPress: openMenu}
    : {icon: 'chevron-left', label: t('actions.back'), onPress: () => navigation.goBack()};
  return (
    <ScreenFrame {...topBarProps} leadingAction={topBarProps.leadingAction ?? defaultAction}>
      {children}
    </ScreenFrame>
  );
}
