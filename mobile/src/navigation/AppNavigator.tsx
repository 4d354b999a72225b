import {CommonActions, NavigationContainer} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTheme} from 'react-native-paper';
import {OpenMenuContext} from '../components/layout/Screen.tsx';
import type {AppTheme} from '../constants/themes.ts';
import {useDeclarationRefresh} from '../hooks/verifactu/useDeclaration.ts';
import {navigationRef} from './navigationRef.ts';
import {SectionTabNavigator} from './SectionTabNavigator.tsx';
import {SideMenu} from './SideMenu.tsx';
import type {ScreenName} from './types.ts';

export function AppNavigator(): ReactNode {
  useDeclarationRefresh();
  const theme = useTheme<AppTheme>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);

  function openSection(screen: ScreenName): void {
    setIsMenuOpen(false);
    navigationRef.dispatch(CommonActions.navigate(screen));
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation}>
      <OpenMenuContext value={openMenu}>
        <SectionTabNavigator />
      </OpenMenuContext>
      {isMenuOpen && <SideMenu onSelect={openSection} onDismiss={() => setIsMenuOpen(false)} />}
    </NavigationContainer>
  );
}
