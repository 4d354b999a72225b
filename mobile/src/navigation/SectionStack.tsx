import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {SCREENS} from './screens.ts';
import type {ScreenName} from './types.ts';

const Stack = createNativeStackNavigator();

/** The stack of one tab. Every screen is reachable from every tab, so Back returns to where the user came from. */
export function SectionStack({firstScreen}: {firstScreen: ScreenName}): ReactNode {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{headerShown: false}}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
