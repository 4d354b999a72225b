import {navigationRef} from '../../mobile/src/navigation/navigationRef.ts';
import {TABS} from '../../mobile/src/navigation/sections.ts';
import type {ScreenName} from '../../mobile/src/navigation/types.ts';

/** Resets the navigation to the tab that starts with `name`, or else to `name` pushed over Today. */
export function openScreen(name: ScreenName, params?: object): void {
  const ownTab = TABS.find(tab => tab.firstScreen === name);
  const routes = ownTab ? [{name, params}] : [{name: TABS[0].firstScreen}, {name, params}];
  navigationRef.resetRoot({routes: [{name: (ownTab ?? TABS[0]).name, state: {routes}}]});
}
