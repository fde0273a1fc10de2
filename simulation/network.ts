import assert from 'node:assert/strict';
import { HINT, type PushReply, type PushRequest } from '@family-calendar/shared/protocol';
import { CallError, NEEDS_A_CONNECTION } from '../mobile/src/api/callError';
import type { HttpReply, HttpRequest, Transport } from '../mobile/src/api/transport';
import type { HintListener } from '../mobile/src/platform/ports';
import type { Chance } from './chance';
import type { Ledger } from './ledger';
import type { Stage } from './stage';

interface Line {
  isUp(): boolean;
}

interface Packet {
  request: HttpRequest;
  /** Set once the server has answered. */
  reply?: HttpReply;
  resolve(reply: HttpReply): void;
  reject(error: CallError): void;
}

/** Holds every request and reply until the history lets it through, loses it or repeats it. */
export class Network {
  private inFlight: Packet[] = [];
  private readonly pushes: HttpRequest[] = [];
  private readonly sockets = new Map<HintListener, Line>();
  /** The household's counter. */
  private version = 0;

  constructor(
    private readonly stage: Stage,
    private readonly chance: Chance,
    private readonly ledger: Ledger,
  ) {}

  get isQuiet(): boolean {
    return this.inFlight.length === 0;
  }

  transportFor(line: Line): Transport {
    return {
      send: (request) =>
        new Promise((resolve, reject) => {
          if (line.isUp()) this.inFlight.push({ request: structuredClone(request), resolve, reject });
          else reject(new CallError('offline', NEEDS_A_CONNECTION));
        }),
      openSocket: (_path, listener) => {
        this.sockets.set(listener, line);
        return { send() {}, close: () => void this.sockets.delete(listener) };
      },
    };
  }

  /** Moves one packet on, in any order. With several servers, two requests may run at once. */
  async carry(): Promise<void> {
    const packet = this.chance.pick(this.inFlight);
    if (!packet) return;
    if (packet.reply) return this.take(packet).resolve(packet.reply);
    const rival = this.inFlight.find((other) => other !== packet && !other.reply);
    const together =
      rival && this.stage.servers.length > 1 && this.chance.oneIn(2) ? [packet, rival] : [packet];
    await Promise.all(
      together.map(async (each) => (each.reply = await this.deliver(each.request, together.length === 1))),
    );
  }

  /** Loses a request, or the reply to one that the server has handled. */
  lose(): void {
    const packet = this.chance.pick(this.inFlight);
    if (!packet) return;
    this.ledger.count(packet.reply ? 'replies lost' : 'requests lost');
    if (this.chance.oneIn(4)) this.take(packet).resolve({ status: 502, body: 'Bad Gateway' });
    else this.take(packet).reject(new CallError(this.chance.of('offline', 'timedOut'), 'Lost'));
  }

  timeOutAll(): void {
    while (!this.isQuiet) this.lose();
  }

  /** Any earlier push reaches the server again, or only now, long after its sender gave up. */
  async repeat(): Promise<void> {
    const request = this.chance.pick(this.pushes);
    if (!request) return;
    this.ledger.count('pushes repeated');
    await this.deliver(request, true);
  }

  dropSocket(): void {
    const listener = this.chance.pick([...this.sockets.keys()]);
    if (listener && this.sockets.delete(listener)) listener.onClose();
  }

  private take(packet: Packet): Packet {
    this.inFlight = this.inFlight.filter((other) => other !== packet);
    if (packet.request.path === '/sync' && packet.request.body) this.pushes.push(packet.request);
    return packet;
  }

  private async deliver(request: HttpRequest, isAlone: boolean): Promise<HttpReply> {
    const reply = await this.stage.send(request, this.chance.between(0, this.stage.servers.length - 1));
    this.ledger.count('requests');
    assert.ok([200, 204, 401, 403].includes(reply.status), `${request.path} gave ${JSON.stringify(reply)}`);
    if (request.path !== '/sync' || reply.status !== 200) return reply;

    const { since } = reply.body as PushReply;
    const hadNews =
      request.body !== undefined && this.ledger.pushed(request.body as PushRequest, reply.body as PushReply);
    if (this.version > 0 && since > this.version) {
      assert.ok(hadNews || !isAlone, 'A push that had been handled before changed the household again.');
      for (const [listener, line] of this.sockets)
        if (line.isUp() && this.chance.oneIn(2)) listener.onMessage(HINT);
    }
    this.version = Math.max(this.version, since);
    return reply;
  }
}
