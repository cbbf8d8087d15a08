/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {waitFor} from '@testing-library/react-native';
import {Server, type Socket} from 'socket.io';
import {
  createServerEvents,
  type ServerEvents,
} from '../../app/services/serverEvents';
import {INSTALL_ID} from '../support/factories';

let server: Server;
let serverEvents: ServerEvents;

const listeners = {
  onConnected: jest.fn(),
  onTurnProgress: jest.fn(),
  onEntitlementChanged: jest.fn(),
};

const waitForConnection = () =>
  new Promise<Socket>(resolve => server.once('connection', resolve));

async function connect(installId = INSTALL_ID): Promise<Socket> {
  listeners.onConnected.mockClear();
  serverEvents.connect(installId, listeners);
  const socket = await waitForConnection();
  await waitFor(() => expect(listeners.onConnected).toHaveBeenCalled());
  return socket;
}

beforeEach(async () => {
  jest.clearAllMocks();
  const httpServer = createServer();
  server = new Server(httpServer, {transports: ['websocket']});
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const {port} = httpServer.address() as AddressInfo;
  serverEvents = createServerEvents({baseUrl: `http://127.0.0.1:${port}`});
});

afterEach(async () => {
  serverEvents.disconnect();
  await server.close();
});

test('the installId is sent as authentication and not in the URL', async () => {
  const {handshake} = await connect();

  expect(handshake.auth).toEqual({installId: INSTALL_ID});
  expect(handshake.url).not.toContain(INSTALL_ID);
});

test('a joined turn reports its transcript', async () => {
  const socket = await connect();
  socket.on('joinTurn', ({turnId}) =>
    socket.emit('turnProgress', {turnId, originalText: 'Hello'}),
  );
  serverEvents.joinTurn('turn-1');

  await waitFor(() =>
    expect(listeners.onTurnProgress).toHaveBeenCalledWith({
      turnId: 'turn-1',
      originalText: 'Hello',
    }),
  );
});

test('a change of the entitlement is reported', async () => {
  (await connect()).emit('entitlementChanged');

  await waitFor(() =>
    expect(listeners.onEntitlementChanged).toHaveBeenCalled(),
  );
});

test('connecting with another installId closes the first socket', async () => {
  const firstSocket = await connect();
  const secondSocket = await connect('other');

  await waitFor(() => expect(firstSocket.connected).toBe(false));
  expect(secondSocket.handshake.auth).toEqual({installId: 'other'});
});

test('after the server refuses the socket, a later turn connects again', async () => {
  const admitSocket = jest
    .fn((_socket: Socket, next: (error?: Error) => void) => next())
    .mockImplementationOnce((_socket, next) =>
      next(new Error('Too many sockets')),
    );
  server.use(admitSocket);
  serverEvents.connect(INSTALL_ID, listeners);

  await waitFor(() => {
    serverEvents.joinTurn('turn-1');
    expect(listeners.onConnected).toHaveBeenCalled();
  });
  expect(admitSocket).toHaveBeenCalledTimes(2);
});
