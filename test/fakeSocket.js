import { EventEmitter } from 'node:events';

/** The part of socket.io-client's Socket that the app uses, with the server's side as methods. */
class FakeSocket {
  connected = false;
  active = true;
  attemptCount = 1;
  sentMessages = [];
  events = new EventEmitter();

  constructor(origin, options) {
    this.origin = origin;
    this.options = options;
  }

  on(eventName, listener) {
    this.events.on(eventName, listener);
  }

  removeAllListeners() {
    this.events.removeAllListeners();
  }

  emit(eventName, payload, acknowledge) {
    this.sentMessages.push([eventName, payload]);
    acknowledge?.(payload);
  }

  connect() {
    this.active = true;
    this.attemptCount += 1;
  }

  disconnect() {
    this.active = false;
    this.connected = false;
  }

  receiveEvent(eventName, ...args) {
    this.events.emit(eventName, ...args);
  }

  acceptConnection() {
    this.connected = true;
    this.receiveEvent('connect');
  }

  refuseConnection(code) {
    this.disconnect();
    this.receiveEvent('connect_error', new Error(code));
  }

  loseConnection(reason) {
    this.connected = false;
    this.active = reason !== 'io server disconnect';
    this.receiveEvent('disconnect', reason);
  }
}

let latestSocket;

/** Replaces socket.io-client's `io` in every test. */
export const io = (origin, options) => {
  latestSocket = new FakeSocket(origin, options);
  return latestSocket;
};

export const getLatestSocket = () => latestSocket;
