import { NativeModules } from 'react-native';

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = { getCurrentState, addListener() {}, removeListeners() {} };
// netinfo reads its native module on load.
const { createConnectivity } = require('../../src/platform/createConnectivity');

test.each([
  { type: 'wifi', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: false, expected: true },
])('isConnected is $expected for the network type $type', async ({ expected, ...state }) => {
  getCurrentState.mockResolvedValue({ ...state, isInternetReachable: state.isConnected });

  await expect(createConnectivity().isConnected()).resolves.toBe(expected);
});
