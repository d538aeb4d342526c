import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Transport } from '@core/services';
import type { ClientFrame, ServerFrame } from '@shared/api';
import type { Socket } from '@shared/realtime';

import type { FakeChatServer, FakeRequest } from './FakeChatServer';

/** Something in transit. A frame that is never delivered is dropped; `fail` breaks a request. */
export interface Packet {
  /** A frame type such as `message.ack`, or a request such as `GET /groups` for its response. */
  label: string;
  isResponse: boolean;
  deliver: () => void;
  fail: () => void;
}

type SocketHandlers = Record<'onopen' | 'onmessage' | 'onclose', (event?: object) => void>;

/** Connects the app's services to a `FakeChatServer`, with control over every packet. */
export class FakeTransport implements Transport {
  readonly requests: (FakeRequest & { authorization: unknown })[] = [];
  readonly sentFrames: ClientFrame[] = [];
  /** The time of each connection attempt. */
  readonly connectTimesMs: number[] = [];
  /** While false, requests and connection attempts fail. */
  isReachable = true;
  /** Returning true holds the packet back; the test may deliver it later, or never. */
  interceptPacket: (packet: Packet) => boolean = () => false;

  private socket: SocketHandlers | null = null;
  private isAuthenticated = false;

  constructor(private readonly server: FakeChatServer) {
    server.publishFrame = frame => this.isAuthenticated && this.sendToApp(frame);
  }

  readonly httpAdapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      config.signal?.addEventListener?.('abort', fail);
      if (!this.isReachable) return fail();
      const request = this.recordRequest(config);
      const { status, data = '', headers = {} } = this.server.handleRequest(request);
      const body = typeof data === 'string' ? data : JSON.stringify(data);
      const response = { status, statusText: '', data: body, headers, config };
      const deliver = () =>
        status < 300
          ? resolve(response)
          : reject(new AxiosError(`Status ${status}`, undefined, config, null, response));
      const label = `${request.method} ${request.path}`;
      this.transmit({ label, isResponse: true, deliver, fail });
    });

  readonly openSocket = (): Socket => {
    const socket = {
      send: (json: string) => this.sendToServer(socket, JSON.parse(json)),
      close: () => socket === this.socket && this.forgetSocket(),
    } as unknown as Socket & SocketHandlers;
    this.forgetSocket();
    this.socket = socket;
    this.connectTimesMs.push(Date.now());
    void Promise.resolve().then(() => (this.isReachable ? socket.onopen() : this.closeSocket()));
    return socket;
  };

  /** Closes the socket from the server's side. */
  closeSocket(code = 1006): void {
    const { socket } = this;
    this.forgetSocket();
    socket?.onclose({ code });
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.closeSocket();
  }

  /** Holds back the packets with `label`, and returns the list that collects them. */
  holdPackets(label: string): Packet[] {
    const packets: Packet[] = [];
    this.interceptPacket = packet => packet.label === label && packets.push(packet) > 0;
    return packets;
  }

  stopHoldingPackets(): void {
    this.interceptPacket = () => false;
  }

  sendToApp(frame: ServerFrame): void {
    const { socket } = this;
    const data = JSON.stringify(frame);
    this.transmitFrame(frame.type, () => socket?.onmessage({ data }));
  }

  private sendToServer(socket: SocketHandlers, frame: ClientFrame): void {
    this.sentFrames.push(frame);
    this.transmitFrame(frame.type, () => {
      const answer = frame.type === 'message.send' ? this.server.handleSend(frame.data) : null;
      if (socket !== this.socket) return;
      if (answer) this.sendToApp(answer);
      if (frame.type === 'ping') this.sendToApp({ type: 'pong' });
      if (frame.type === 'session.authenticate') {
        this.isAuthenticated = true;
        this.sendToApp({ type: 'session.ready' });
      }
    });
  }

  private forgetSocket(): void {
    this.socket = null;
    this.isAuthenticated = false;
  }

  private recordRequest(config: InternalAxiosRequestConfig): FakeRequest {
    const request = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      params: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : {},
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    return request;
  }

  private transmitFrame(label: string, deliver: () => void): void {
    this.transmit({ label, isResponse: false, deliver, fail: () => undefined });
  }

  private transmit(packet: Packet): void {
    if (!this.interceptPacket(packet)) void Promise.resolve().then(packet.deliver);
  }
}
