import { SOCKET_CLOSE_CODES, SOCKET_HEARTBEAT_INTERVAL_MS } from '@overlap/domain';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// Node's own classes would hide what a phone lacks, so these tests use React Native's.
const EVENTS_DIRECTORY = '../../../../node_modules/react-native/src/private/webapis/dom/events';
Reflect.deleteProperty(globalThis, 'MessageEvent');
globalThis.Event = require(`${EVENTS_DIRECTORY}/Event.js`).default;
globalThis.EventTarget = require(`${EVENTS_DIRECTORY}/EventTarget.js`).default;
const { default: WebSocket } = require('react-native/Libraries/WebSocket/WebSocket');
const { openSignalConnection } = require('./signal-connection.ts');

const { BlobModule, WebSocketModule } = NativeModules;
// The preset's mock lacks these two methods.
Object.assign(BlobModule, { addWebSocketHandler: jest.fn(), removeWebSocketHandler: jest.fn() });
const onEvent = jest.fn();
let closeConnection: () => void;

/** Emits a native event of the latest socket. */
function emitSocketEvent(name: string, fields = {}) {
  DeviceEventEmitter.emit(name, { id: WebSocketModule.connect.mock.lastCall.at(-1), ...fields });
}

function receiveMessage(message: object) {
  emitSocketEvent('websocketMessage', { type: 'text', data: JSON.stringify(message) });
}

function completeHandshake() {
  emitSocketEvent('websocketOpen');
  receiveMessage({ type: 'ready' });
  onEvent.mockClear();
}

function getLastSentMessage() {
  return JSON.parse(WebSocketModule.send.mock.lastCall[0]);
}

beforeEach(async () => {
  jest.clearAllMocks().useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);
  WebSocketModule.connect.mockReset();
  const network = { apiUrl: 'https://api.example.com', WebSocket };
  closeConnection = openSignalConnection(network, 'token', onEvent);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  closeConnection();
  jest.useRealTimers();
});

test('connects over TLS, without the token in the URL', () => {
  expect(WebSocketModule.connect.mock.lastCall[0]).toBe('wss://api.example.com/v1/socket');
});

test('authenticates in its first message', () => {
  emitSocketEvent('websocketOpen');

  expect(getLastSentMessage()).toEqual({ type: 'authenticate', token: 'token' });
});

test('resynchronizes once the server is ready', () => {
  emitSocketEvent('websocketOpen');

  receiveMessage({ type: 'ready' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'resynchronize' }]]);
});

test('reports a signal', () => {
  completeHandshake();

  receiveMessage({ type: 'match_changed', matchId: 'match-id' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'match_changed', matchId: 'match-id' }]]);
});

test('the polyfill lets partysocket dispatch its copy of a message', () => {
  const dispatchEvent = jest.spyOn(EventTarget.prototype, 'dispatchEvent');

  completeHandshake();

  expect(dispatchEvent).toHaveBeenLastCalledWith(expect.any(MessageEvent));
});

test('keeps a socket whose heartbeat is answered', async () => {
  completeHandshake();

  await jest.advanceTimersByTimeAsync(SOCKET_HEARTBEAT_INTERVAL_MS);
  receiveMessage({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(SOCKET_HEARTBEAT_INTERVAL_MS + 1);

  expect(getLastSentMessage()).toEqual({ type: 'ping' });
  expect(WebSocketModule.connect).toHaveBeenCalledTimes(1);
});

test('replaces a socket whose heartbeat is not answered', async () => {
  completeHandshake();

  await jest.advanceTimersByTimeAsync(2 * SOCKET_HEARTBEAT_INTERVAL_MS + 1);

  expect(WebSocketModule.connect).toHaveBeenCalledTimes(2);
});

test('doubles the reconnection delay, up to 30 s', async () => {
  const attemptTimes: number[] = [];
  WebSocketModule.connect.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    await Promise.resolve();
    emitSocketEvent('websocketFailed');
  });

  emitSocketEvent('websocketFailed');
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimes).toEqual([500, 1500, 3500, 7500, 15_500, 31_500, 61_500, 91_500]);
});

test('polls every 15 s while the socket is down', async () => {
  completeHandshake();

  emitSocketEvent('websocketFailed');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(onEvent.mock.calls).toEqual([[{ type: 'resynchronize' }], [{ type: 'resynchronize' }]]);
});

test('does not poll while the socket is ready', async () => {
  completeHandshake();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onEvent).not.toHaveBeenCalled();
});

test('reports an account change when the server revokes the socket', () => {
  completeHandshake();

  emitSocketEvent('websocketClosed', { code: SOCKET_CLOSE_CODES.unauthorized });

  expect(onEvent.mock.calls).toEqual([[{ type: 'account_changed' }]]);
});

test('a closed connection leaves no timer', () => {
  completeHandshake();

  closeConnection();

  expect(jest.getTimerCount()).toBe(0);
});
