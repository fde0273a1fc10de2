import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ALL_TIME, listedRows } from '@family-calendar/shared/rows';
import { DAY, HOUR, MINUTE } from '@family-calendar/shared/time';
import { rowsSeenBy } from '../server/src/services/sync';
import { Chance } from './chance';
import { someEdits } from './edits';
import { Ledger, type Tally } from './ledger';
import { Network } from './network';
import { assertAccountedFor, assertHasWhatIsCurrent, assertLastEditsStand, assertSameRows } from './oracle';
import { Phone, type App, type World } from './phone';
import { FIRST_MORNING, type Family, type Stage } from './stage';

const STEPS = 220;
/** Ample for any honest catching up. More means that the devices never come to rest. */
const MOST_PACKETS = 2000;

/** One family's devices, living through faults. */
class History {
  private readonly world: World;
  private readonly phones: Phone[];
  private readonly failures: unknown[] = [];

  constructor(
    stage: Stage,
    private readonly family: Family,
    seed: number,
    tally: Tally,
  ) {
    const [chance, ledger] = [new Chance(seed), new Ledger(tally)];
    let numbers = 1000;
    this.world = {
      ...{ stage, chance, ledger, network: new Network(stage, chance, ledger), heldUp: [], isCalm: true },
      nextNumber: () => ++numbers,
      fail: (error) => this.failures.push(error),
    };
    const [alex, blair, casey] = family.adults;
    this.phones = [alex, chance.of(alex, blair), chance.of(blair, casey)].map((owner, number) => {
      const phone = new Phone(this.world, number, owner, number === 1 ? chance.of(1, 2) : 1);
      phone.skew = chance.of(0, chance.between(-9 * DAY, 9 * DAY));
      return phone;
    });
  }

  async run(): Promise<void> {
    const { world } = this;
    await this.recover();
    world.isCalm = false;
    const steps = this.steps();
    for (let step = 0; step < STEPS; step++) {
      const phone = world.chance.pick(this.phones)!;
      await world.chance.weighted(steps)(phone, world.chance.pick(phone.apps)!);
      await this.pass(world.chance.between(0, 200));
    }
    world.isCalm = true;
    await this.recover();
    await this.check();
  }

  /** Each history draws its own mix, since faults that are always together hide each other. */
  private steps(): [number, (phone: Phone, app: App) => unknown][] {
    const { stage, chance, network, ledger, heldUp } = this.world;
    const some = (weight: number) => chance.of(0, weight, weight, 3 * weight);
    const counted = (what: string, step: (phone: Phone, app: App) => unknown) => (phone: Phone, app: App) => {
      ledger.count(what);
      return step(phone, app);
    };
    return [
      [chance.of(60, 140), () => network.carry()],
      [
        40,
        () =>
          heldUp.splice(chance.between(0, Math.max(heldUp.length - 1, 0)), 2).forEach((release) => release()),
      ],
      [45, (_, app) => this.useApp(app)],
      [10, (phone) => phone.launch()],
      [6, (phone, app) => this.signIn(app, chance.oneIn(4) ? chance.pick(this.family.adults)! : phone.owner)],
      [6, (phone) => phone.setOnline(true)],
      [4, (phone) => phone.full.clear()],
      [2, (_, app) => void app.store.loadHistory({ start: stage.now - 100 * DAY }).catch(() => {})],
      [some(4), () => network.lose()],
      [some(2), () => network.repeat()],
      [some(1), () => network.dropSocket()],
      [some(3), counted('times offline', (phone) => phone.setOnline(false))],
      [1 + some(2), () => this.skip(chance.of(2 * MINUTE, 2 * MINUTE, 20 * MINUTE, 5 * HOUR, 12 * DAY))],
      [some(3), (_, app) => (app.writesToLive = chance.between(0, 4))],
      [some(1), counted('restarts', (_, app) => (app.isAlive = false))],
      [some(1), (phone) => this.fillStorage(phone)],
      [some(1), counted('clocks changed', (phone) => this.changeClock(phone))],
      [some(1), (phone) => this.endSession(phone)],
      [chance.of(0, 0, 1), (phone) => this.damageCopy(phone)],
    ];
  }

  private useApp(app: App): void {
    const { chance, ledger } = this.world;
    const { store } = app;
    const { view, refused } = store.getState();
    if (!app.isAlive || app.saving || !view) return;
    const toReview = chance.oneIn(6) ? chance.pick(refused) : undefined;
    if (toReview) {
      for (const edit of toReview.edits) ledger.reviewed.add(JSON.stringify(edit));
      if (chance.oneIn(2)) return app.record([], () => store.discardRefused(toReview));
      return app.record([], () => store.retryRefused(toReview));
    }
    const undo = app.undo.splice(0);
    const isUndo = undo.length > 0 && chance.oneIn(8);
    const edits = isUndo ? undo : someEdits(this.world, view);
    app.record(isUndo ? [] : edits, async () => (app.undo = (await store.save(edits)).undo));
  }

  private async signIn(app: App, person: Phone['owner']): Promise<void> {
    if (!app.isAlive || app.store.getState().status !== 'signedOut') return;
    app.undo = [];
    app.store.adoptSession(await this.world.stage.signIn(person)).catch(this.world.fail);
  }

  private fillStorage(phone: Phone): void {
    const storage = this.world.chance.of('values', 'values', 'disk', 'disk', 'secret');
    phone.full.add(storage);
    phone.lostSession ||= storage === 'secret';
    phone.mayBeSignedOut ||= phone.lostSession;
  }

  private changeClock(phone: Phone): void {
    phone.skew = this.world.chance.between(-9 * DAY, 9 * DAY);
    phone.hasSteadyClock = false;
    for (const { saving } of phone.apps) if (saving) saving.hadSteadyClock = false;
  }

  private async endSession(phone: Phone): Promise<void> {
    if (phone.memory.secret === null) return;
    phone.mayBeSignedOut = true;
    this.world.ledger.count('sessions ended');
    await this.world.stage.send({
      method: 'POST',
      path: '/auth/logout',
      body: JSON.parse(phone.memory.secret),
    });
  }

  private damageCopy(phone: Phone): void {
    const { chance, ledger } = this.world;
    const disk = chance.pick([...phone.memory.disks.values()]);
    const record = disk && chance.pick([...disk.records.values()]);
    if (!record) return;
    phone.wasDamaged = true;
    ledger.count('copies damaged');
    if (chance.oneIn(3)) disk.head = '{"vers';
    else disk.records.set(record.key, { ...record, text: record.text.slice(0, 20) });
    for (const app of phone.apps) app.isAlive = false;
  }

  private async pass(milliseconds: number): Promise<void> {
    this.world.stage.now += milliseconds;
    for (const phone of this.phones) for (const app of phone.apps) app.runDueTimers();
    await nextTurn();
    if (this.failures.length > 0) throw this.failures[0];
    for (const { apps, mayBeSignedOut } of this.phones) {
      assert.ok(
        mayBeSignedOut || !apps.some(({ store }) => store.getState().expired),
        'A user was signed out for no reason.',
      );
    }
  }

  /** No request and no storage call takes minutes, so those under way end first. */
  private async skip(milliseconds: number): Promise<void> {
    const { network, heldUp } = this.world;
    for (let rounds = 0; !network.isQuiet || heldUp.length > 0; rounds++) {
      assert.ok(rounds < MOST_PACKETS, 'A device retries without a pause.');
      heldUp.splice(0).forEach((release) => release());
      network.timeOutAll();
      await this.pass(0);
    }
    await this.pass(milliseconds);
  }

  private async comeToRest(): Promise<void> {
    const { network, heldUp } = this.world;
    await this.pass(0);
    for (let packets = 0; !network.isQuiet || heldUp.length > 0; packets++) {
      assert.ok(packets < MOST_PACKETS, 'The devices never come to rest.');
      heldUp.splice(0).forEach((release) => release());
      await network.carry();
      await this.pass(0);
    }
  }

  /** The faults end. Nobody presses anything, so the stores' own timers have to do the rest. */
  private async recover(): Promise<void> {
    for (const phone of this.phones) {
      phone.isOnline = true;
      phone.full.clear();
      for (const app of phone.apps) app.writesToLive = Infinity;
      phone.launch();
    }
    await this.comeToRest();
    await this.catchUp();
  }

  private async catchUp(): Promise<void> {
    for (let round = 0; round < 2; round++) {
      await this.pass(6 * MINUTE);
      await this.comeToRest();
      // A session that could not be stored does not reach the other tab, so the user signs in there too.
      for (const { apps, lostSession, owner } of this.phones)
        for (const app of lostSession ? apps : apps.slice(0, 1)) await this.signIn(app, owner);
      await this.comeToRest();
    }
  }

  private async check(): Promise<void> {
    const { stage, ledger } = this.world;
    // Whoever has saved on a device signs in there again, which is the only way that their edits may go out.
    for (const phone of this.phones) {
      const saves = ledger.saves.filter((save) => save.phone === phone.number);
      for (const person of this.family.adults.filter(({ memberId }) =>
        saves.some((save) => save.memberId === memberId),
      )) {
        const { store } = phone.apps[0]!;
        if (store.getState().account?.userId !== person.userId) {
          store.adoptSession(await stage.signIn(person)).catch(this.world.fail);
          await this.comeToRest();
        }
        const { status, refused } = store.getState();
        if (status === 'needsHousehold') continue;
        const onReview = refused.flatMap(({ edits }) => edits);
        for (const save of saves)
          if (save.memberId === person.memberId) assertAccountedFor(ledger, save, onReview);
      }
    }
    await this.pass(6 * MINUTE);
    await this.comeToRest();
    await assertLastEditsStand(stage, this.family.householdId, ledger);

    for (const phone of this.phones) {
      await this.assertAgrees(phone);
      // With no household an app makes no calls, so it hears only at its next launch that its session was ended.
      const mayHearLate = phone.mayBeSignedOut && phone.apps[0]!.store.getState().status === 'needsHousehold';
      // The same again from what is on its disk.
      phone.isOnline = phone.wasDamaged || phone.lostSession;
      for (const app of phone.apps) app.isAlive = false;
      phone.launch();
      await this.comeToRest();
      if (phone.lostSession || mayHearLate)
        await this.signIn(phone.apps[0]!, phone.owner).then(() => this.comeToRest());
      await this.assertAgrees(phone);
    }
  }

  private async assertAgrees(phone: Phone): Promise<void> {
    const { stage } = this.world;
    const who = `Device ${phone.number}`;
    for (const { store } of phone.apps) {
      const { account, view, waiting } = store.getState();
      assert.ok(account, `${who} is signed out.`);
      const { memberId } = this.family.adults.find(({ userId }) => userId === account.userId)!;
      const onServer = await rowsSeenBy(stage.context.db, this.family.householdId, memberId);
      if (!onServer.member?.some(({ id }) => id === memberId)) {
        assert.equal(store.getState().status, 'needsHousehold');
        assert.ok(
          !phone.memory.disks.has(`rows-${account.userId}`),
          `${who} kept the rows of a household that it left.`,
        );
        continue;
      }
      assert.ok(view, `${who} shows no household.`);
      assert.equal(waiting, 0, `${who} still has changes waiting.`);
      assertHasWhatIsCurrent(view.rows, listedRows(onServer), stage.now, who);
      await store
        .loadHistory(ALL_TIME)
        .catch((error) => (phone.wasDamaged ? this.comeToRest() : Promise.reject(error)));
      assertSameRows(store.getState().view!.rows, onServer, who);
    }
  }
}

/** Throws, with the seed, if anything was lost. */
export async function runHistory(stage: Stage, seed: number, tally: Tally = {}): Promise<void> {
  stage.now = FIRST_MORNING;
  try {
    await new History(stage, await stage.newFamily(), seed, tally).run();
  } catch (cause) {
    const message = `Seed ${seed}: ${(cause as Error).message}\nRepeat it with: npm run simulate -- --from ${seed} --histories 1`;
    throw new Error(message, { cause });
  }
}
