import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {TABS} from './sections.ts';
import {SectionStack} from './SectionStack.tsx';
import {TabBar} from './TabBar.tsx';

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps: BottomTabBarProps): ReactNode {
  return <TabBar {...tabBarProps} />;
}

export function SectionTabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(tab => (
        <Tab.Screen key={tab.name} name={tab.name}>
          {() => <SectionStack firstScreen={tab.firstScreen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
