import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { newEvent, newTask } from './family';
import { newOrganiser } from './people';
import { startServerProcess } from './serverProcess';
import { SyncDevice } from './syncDevice';
import { temporaryData } from './temporaryData';

const WRITERS = 8;

/**
 * Kills the server with SIGKILL while devices write. After each restart, and before any device can
 * repair anything, every acknowledged change must be there, and no change may be there by half.
 * Resolves to the number of acknowledged changes.
 */
export async function killUnderLoad(kills: number): Promise<number> {
  const data = await temporaryData();
  let running = await startServerProcess(data.env);
  const server = { url: running.url };
  try {
    const user = await newOrganiser(server);
    const writers = Array.from({ length: WRITERS }, () => new SyncDevice(user));
    const sent: { eventId: string; taskId: string; isAcknowledged: boolean }[] = [];

    const writeUntilKilled = async (device: SyncDevice): Promise<never> => {
      for (;;) {
        const [event, task] = [newEvent(user.memberId), newTask(user.memberId)];
        const change = { eventId: event.id, taskId: task.id, isAcknowledged: false };
        sent.push(change);
        device.queue([event, task]);
        assert.deepEqual(await device.push(), []);
        change.isAcknowledged = true;
      }
    };

    for (let kill = 0; kill < kills; kill++) {
      const writing = Promise.allSettled(writers.map(writeUntilKilled));
      const enough = sent.length + 3 * WRITERS + (kill % 7) * 5;
      const hasStopped = (): Promise<unknown> => Promise.race([writing, setTimeout(3, false)]);
      while (sent.length < enough) assert.equal(await hasStopped(), false);
      await running.kill('SIGKILL');
      for (const result of await writing) {
        assert.ok(result.status === 'rejected');
        // supertest moves the code of a failure to connect into the message.
        assert.match(result.reason.code ?? result.reason.message, /^(ECONNRESET|ECONNREFUSED|EPIPE)\b/);
      }
      running = await startServerProcess(data.env);
      server.url = running.url;
      await user.refresh();

      const reader = await SyncDevice.of(user);
      for (const { eventId, taskId, isAcknowledged } of sent) {
        const found = [reader.row('event', eventId), reader.row('task', taskId)].filter(Boolean).length;
        assert.ok(found === 2 || (found === 0 && !isAcknowledged), `A change was lost at kill ${kill + 1}.`);
      }
    }
    return sent.filter(({ isAcknowledged }) => isAcknowledged).length;
  } finally {
    await running.kill();
    await data.remove();
  }
}
