import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from './types.ts';

function subscribe(listener: (isConnected: boolean) => void): () => void {
  let wasConnected: boolean | undefined;
  return NetInfo.addEventListener(state => {
    // An unknown state (null) counts as connected, so that it never prevents a sync attempt.
    const isConnected = state.isConnected !== false;
    // NetInfo also reports changes of signal strength and network type.
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
}

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google host on iOS. Only the reachability of our own server matters.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribe};
}
