import NetInfo from '@react-native-community/netinfo';

import {createNetworkService} from './network.ts';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

function collectReportedStates(nativeStates) {
  const reportedStates = [];
  createNetworkService().subscribe(isConnected => reportedStates.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  nativeStates.forEach(isConnected => emitState({isConnected}));
  return reportedStates;
}

test('reports the first state and then only changes', () => {
  expect(collectReportedStates([false, false, true, true, false])).toEqual([false, true, false]);
});

test('treats an unknown state as connected', () => {
  expect(collectReportedStates([null])).toEqual([true]);
});

test('disables the reachability requests to a third-party host', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
