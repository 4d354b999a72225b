import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {NetworkService} from '../../mobile/src/platform/types.ts';

// In sessionStorage, so that a reload starts the app offline.
const STORAGE_KEY = 'isAirplaneMode';
const EVENT_NAMES = ['online', 'offline'];

function isAirplaneMode(): boolean {
  return sessionStorage.getItem(STORAGE_KEY) === 'true';
}

/** Cuts the app off from the server. Unlike the browser's offline mode, the app's own files still load. */
export function setAirplaneMode(isEnabled: boolean): void {
  sessionStorage.setItem(STORAGE_KEY, String(isEnabled));
  window.dispatchEvent(new Event(isEnabled ? 'offline' : 'online'));
}

export const browserNetwork: NetworkService = {
  subscribe(listener) {
    function reportState(): void {
      listener(navigator.onLine && !isAirplaneMode());
    }
    EVENT_NAMES.forEach(name => window.addEventListener(name, reportState));
    reportState();
    return () => EVENT_NAMES.forEach(name => window.removeEventListener(name, reportState));
  },
};

export const browserHttpAdapter: AxiosAdapter = async config => {
  if (isAirplaneMode()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return getAdapter('xhr')(config);
};
