import type { Unsubscribe } from '@platform';
import type { ClientFrame, Credentials, ServerFrame } from '@shared/api';
import { Emitter, getBackoffMs, Timer } from '@shared/async';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;
export type FrameOfType<Type extends ServerFrame['type']> = ServerFrame & { type: Type };

interface RealtimeDependencies {
  openSocket: (url: string) => Socket;
  getCredentials: () => Credentials;
  onSessionRevoked: () => void;
}

function parseFrame(data: unknown): ServerFrame | null {
  try {
    return JSON.parse(String(data)) as ServerFrame | null;
  } catch {
    return null;
  }
}

/** Holds the session's one socket: authentication, heartbeat and reconnection. */
export class RealtimeClient {
  /** Emits the new value of `isReady`. */
  readonly readinessChanged = new Emitter<boolean>();
  /** True from `session.ready` until the socket is lost. */
  isReady = false;

  private readonly frames = new Emitter<ServerFrame>();
  private readonly reconnectTimer = new Timer();
  private readonly heartbeatTimer = new Timer();
  private readonly responseTimer = new Timer();
  private socket: Socket | null = null;
  private isStarted = false;
  private isOnline = true;
  private retryIndex = 0;

  constructor(private readonly dependencies: RealtimeDependencies) {}

  subscribe<Type extends ServerFrame['type']>(
    type: Type,
    listener: (frame: FrameOfType<Type>) => unknown,
  ): Unsubscribe {
    return this.frames.subscribe(
      frame => frame.type === type && listener(frame as FrameOfType<Type>),
    );
  }

  /** Drops `frame` unless `isReady`. */
  sendFrame(frame: ClientFrame): void {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
  }

  start(): void {
    this.isStarted = true;
    this.checkConnection();
  }

  stop(): void {
    this.isStarted = false;
    this.closeSocket();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) this.checkConnection();
    else this.closeSocket();
  }

  /** Connects without waiting for the backoff, or probes a socket that may be half-open. */
  checkConnection(): void {
    if (!this.isStarted || !this.isOnline) return;
    if (this.isReady) {
      this.sendPing();
    } else if (!this.socket) {
      this.retryIndex = 0;
      this.connect();
    }
  }

  private connect(): void {
    const { serverUrl, token } = this.dependencies.getCredentials();
    if (!token) return;
    this.reconnectTimer.cancel();
    this.responseTimer.start(HANDSHAKE_TIMEOUT_MS, () => this.scheduleReconnect());
    const socket = this.dependencies.openSocket(`${serverUrl.replace(/^http/i, 'ws')}/socket`);
    this.socket = socket;
    socket.onopen = () => {
      // Android ignores close() while connecting, so a superseded socket can still open.
      if (socket !== this.socket) return socket.close();
      const frame: ClientFrame = { type: 'session.authenticate', data: { token } };
      socket.send(JSON.stringify(frame));
    };
    socket.onmessage = event => {
      const frame = socket === this.socket ? parseFrame(event.data) : null;
      if (frame) this.handleFrame(frame);
    };
    socket.onclose = event => {
      if (socket !== this.socket) return;
      if (event.code === SESSION_ENDED_CLOSE_CODE) this.dependencies.onSessionRevoked();
      else this.scheduleReconnect();
    };
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'device.revoked') return this.dependencies.onSessionRevoked();
    this.responseTimer.cancel();
    this.heartbeatTimer.start(HEARTBEAT_INTERVAL_MS, () => this.sendPing());
    if (frame.type === 'session.ready') {
      this.retryIndex = 0;
      this.setReady(true);
    }
    void this.frames.emit(frame);
  }

  private sendPing(): void {
    if (this.responseTimer.isRunning) return;
    this.responseTimer.start(HEARTBEAT_TIMEOUT_MS, () => this.scheduleReconnect());
    this.sendFrame({ type: 'ping' });
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.reconnectTimer.start(getBackoffMs(this.retryIndex++), () => this.connect());
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.reconnectTimer.cancel();
    this.heartbeatTimer.cancel();
    this.responseTimer.cancel();
    socket?.close();
    this.setReady(false);
  }

  private setReady(isReady: boolean): void {
    if (isReady === this.isReady) return;
    this.isReady = isReady;
    void this.readinessChanged.emit(isReady);
  }
}
