import { HINTS_PATH } from '@family-calendar/shared/protocol';
import type { HintSocket, Unsubscribe } from '../../platform/ports';
import type { Device } from '../device';
import { backOffMs } from './backOff';

/** Keeps a socket open on which the server says "pull now". Sync is correct without it. */
export class HintLine {
  private socket: HintSocket | null = null;
  private cancelRetry: Unsubscribe | null = null;
  private failures = 0;

  constructor(
    private readonly device: Device,
    private readonly accessToken: () => string,
    private readonly pull: () => Promise<void>,
  ) {}

  /** Call it after a pull has worked, when the access token is known to be good. */
  open(): void {
    if (this.socket || this.cancelRetry) return;
    const socket = this.device.transport.openSocket(HINTS_PATH, {
      onOpen: () => socket.send(this.accessToken()),
      onMessage: () => {
        this.failures = 0;
        void this.pull();
      },
      onClose: () => {
        if (this.socket === socket) this.reopenLater();
      },
    });
    this.socket = socket;
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
    this.cancelRetry?.();
    this.cancelRetry = null;
  }

  // The pull renews an old token and ends by opening the line. Where sockets are blocked, this is the poll.
  private reopenLater(): void {
    this.socket = null;
    if (this.failures++ === 0) return void this.pull();
    const { timers } = this.device;
    this.cancelRetry = timers.after(backOffMs(timers, this.failures - 1), () => {
      this.cancelRetry = null;
      void this.pull();
    });
  }
}
