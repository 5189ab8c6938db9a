import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { isTransferAllowed } from '@/lib/downloads/download-status';
import { createConnectionStore } from '@/services/network/connection-store';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const { configure, addEventListener } = jest.mocked(NetInfo);

beforeEach(() => jest.clearAllMocks());

test('a Wi-Fi-only transfer is not allowed before the first reading', () => {
  expect(isTransferAllowed(createConnectionStore().getState(), true)).toBe(false);
});

test('reachability polling is disabled before the listener is added', () => {
  createConnectionStore();
  expect(configure.mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  ['wifi', true, 'wifi'],
  ['ethernet', true, 'wifi'],
  ['cellular', true, 'cellular'],
  ['none', false, 'offline'],
  ['unknown', null, 'cellular'],
])('type %s with isConnected %p is %s', (type, isConnected, expectedConnection) => {
  const store = createConnectionStore();
  const [listener] = addEventListener.mock.calls[0];
  // With polling disabled, iOS always reports isInternetReachable as false.
  listener({ type, isConnected, isInternetReachable: false } as NetInfoState);
  expect(store.getState()).toBe(expectedConnection);
});

test.each([
  [true, 'cellular'],
  [false, 'wifi'],
])('a VPN with isConnectionExpensive %p is %s', (isConnectionExpensive, expectedConnection) => {
  const store = createConnectionStore();
  const [listener] = addEventListener.mock.calls[0];
  listener({ type: 'vpn', isConnected: true, details: { isConnectionExpensive } } as NetInfoState);
  expect(store.getState()).toBe(expectedConnection);
});
