import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBoundary} from '../components/feedback/ErrorBoundary.tsx';
import {Screen, ScrollBody} from '../components/index.ts';
import {SCREENS} from './screens.ts';
import type {ScreenName} from './types.ts';

const Stack = createNativeStackNavigator();

function CrashedScreenFrame({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('appName')}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** A render error replaces only its own screen, so the screens under it keep their input. */
function renderInErrorBoundary({children}: PropsWithChildren): ReactElement {
  return <ErrorBoundary Frame={CrashedScreenFrame}>{children}</ErrorBoundary>;
}

/** The stack of one tab. Every screen is reachable from every tab, so Back returns to where the user came from. */
export function SectionStack({firstScreen}: {firstScreen: ScreenName}): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenLayout={renderInErrorBoundary}
      screenOptions={{headerShown: false}}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
