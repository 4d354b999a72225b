import {createNavigationContainerRef, type ParamListBase} from '@react-navigation/native';

/** Navigates from outside the screens. An action goes to the stack of the focused tab. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
