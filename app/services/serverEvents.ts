import {io, type Socket} from 'socket.io-client';

export interface TurnProgress {
  turnId: string;
  originalText: string;
}

export interface ServerEventListeners {
  /** Called after every reconnection too. The server has then forgotten all joined turns. */
  onConnected(): void;
  onTurnProgress(progress: TurnProgress): void;
  onEntitlementChanged(): void;
}

/** Early notifications from the server. The app works without any of them. */
export interface ServerEvents {
  /** Replaces the previous connection, if there is one. */
  connect(installId: string, listeners: ServerEventListeners): void;
  disconnect(): void;
  /** Asks for the progress of `turnId`. It has no effect while disconnected. */
  joinTurn(turnId: string): void;
}

type EventSocket = Socket<
  {turnProgress(progress: TurnProgress): void; entitlementChanged(): void},
  {joinTurn(turn: {turnId: string}): void}
>;

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createServerEvents({baseUrl}: {baseUrl: string}): ServerEvents {
  let socket: EventSocket | null = null;

  function disconnect() {
    socket?.disconnect();
    socket = null;
  }

  return {
    connect(installId, listeners) {
      disconnect();
      socket = io(baseUrl, {
        auth: {installId},
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        transports: ['websocket'],
      });
      socket.on('connect', listeners.onConnected);
      socket.on('turnProgress', listeners.onTurnProgress);
      socket.on('entitlementChanged', listeners.onEntitlementChanged);
    },
    disconnect,
    joinTurn(turnId) {
      if (socket?.connected) {
        socket.emit('joinTurn', {turnId});
      } else if (socket?.active === false) {
        // Socket.IO does not reconnect by itself after the server refuses it.
        socket.connect();
      }
    },
  };
}
