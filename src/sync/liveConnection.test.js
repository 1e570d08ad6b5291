import { createLiveConnection } from './liveConnection';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createApiClient } from '../api/apiClient';

const ABNORMAL_CLOSE_CODE = 1006;

function openConnection() {
  const sockets = [];
  global.WebSocket = jest.fn((url) => {
    const socket = {
      url,
      send: jest.fn(),
      close: jest.fn(),
      receive: (type) => socket.onmessage?.({ data: JSON.stringify({ type }) }),
    };
    sockets.push(socket);
    return socket;
  });
  const clock = createFakeClock();
  const onChange = jest.fn();
  const apiClient = createApiClient({ baseUrl: 'https://api.lotbook.example', token: 'secret' });
  const connection = createLiveConnection({ apiClient, clock, random: () => 0, onChange });
  connection.setEnabled(true);
  return { connection, sockets, socket: sockets[0], clock, onChange };
}

function openReadyConnection() {
  const context = openConnection();
  context.socket.receive('ready');
  context.onChange.mockClear();
  return context;
}

it('sends the token as its first message, not in the URL', () => {
  const { socket } = openConnection();

  socket.onopen();

  expect(socket.url).toBe('wss://api.lotbook.example/live');
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it.each([
  ['ready', 1],
  ['changed', 1],
  ['pong', 0],
])('on a %s message calls onChange %i times', (type, callCount) => {
  const { socket, onChange } = openConnection();

  socket.receive(type);

  expect(onChange).toHaveBeenCalledTimes(callCount);
});

it('ignores a message that is not JSON', () => {
  const { socket, onChange } = openReadyConnection();

  socket.onmessage({ data: '<html>' });

  expect(onChange).not.toHaveBeenCalled();
});

it('sends a ping after 25 s without a message', async () => {
  const { socket, clock } = openReadyConnection();

  await clock.advance(25_000);

  expect(socket.send).toHaveBeenCalledWith('{"type":"ping"}');
});

it('keeps a socket that answers its pings', async () => {
  const { socket, clock } = openReadyConnection();
  socket.send.mockImplementation(() => socket.receive('pong'));

  await clock.advance(600_000);

  expect(socket.close).not.toHaveBeenCalled();
});

it('replaces a socket that does not answer a ping within 15 s', async () => {
  const { socket, sockets, clock } = openReadyConnection();

  await clock.advance(25_000 + 15_000 + 1000);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('replaces a socket that is not ready within 15 s', async () => {
  const { sockets, clock } = openConnection();

  await clock.advance(15_000 + 1000);

  expect(sockets).toHaveLength(2);
});

it('waits longer before a second reconnection', async () => {
  const { sockets, clock } = openConnection();
  sockets[0].onclose({ code: ABNORMAL_CLOSE_CODE });
  await clock.advance(1000);

  sockets[1].onclose({ code: ABNORMAL_CLOSE_CODE });
  await clock.advance(1999);

  expect(sockets).toHaveLength(2);
});

it('reconnects at once on skipBackoff', () => {
  const { connection, sockets } = openConnection();
  sockets[0].onclose({ code: ABNORMAL_CLOSE_CODE });

  connection.skipBackoff();

  expect(sockets).toHaveLength(2);
});

it('calls onChange when the server closes a ready socket', () => {
  const { socket, onChange } = openReadyConnection();

  socket.onclose({ code: ABNORMAL_CLOSE_CODE });

  expect(onChange).toHaveBeenCalledTimes(1);
});

it.each([
  [4401, 1],
  [4403, 1],
  [ABNORMAL_CLOSE_CODE, 0],
])('on close code %i before the socket is ready calls onChange %i times', (code, callCount) => {
  const { socket, onChange } = openConnection();

  socket.onclose({ code });

  expect(onChange).toHaveBeenCalledTimes(callCount);
});

it('closes the socket and leaves no timer when disabled', () => {
  const { connection, socket, clock } = openReadyConnection();

  connection.setEnabled(false);

  expect(socket.close).toHaveBeenCalled();
  expect(clock.getTimerCount()).toBe(0);
});
