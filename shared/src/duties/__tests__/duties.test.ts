import assert from 'node:assert/strict';
import { test } from 'node:test';
import { denialOf } from '../../access/writeRules';
import { blankEventForm, createEvent } from '../../events';
import { EVERY_DATE, rowWithDefaults, type DutyKind, type Row, type RowEdit } from '../../model';
import { withEdits, type HouseholdView } from '../../rows';
import { coverOf, occurrenceOf } from '../../schedule';
import { TODAY, TestHousehold } from '../../schedule/__tests__/household';
import {
  answerAsk,
  asksOf,
  chosenDuties,
  decisionsAhead,
  declinesFor,
  giveDuty,
  isUnseen,
  markSeen,
  nextUncoveredToday,
  pauseDuties,
  takenOverFrom,
  whoCan,
  type DutyChoice,
} from '..';

const TUESDAY = '2027-05-11';
const BEN = { cover: 'adult', memberId: 'ben' } as const;
const ANA = { cover: 'adult', memberId: 'ana' } as const;

/** Kit swims from 16:00 to 17:00 every day, 20 minutes from home. Each save must pass the server's rules. */
function swimming({ isPro = true, repeat = 'FREQ=DAILY' as string | null } = {}) {
  const home = new TestHousehold({ isPro }).place('Pool', 20);
  const event = home.event('16:00', '17:00', {
    memberId: 'kit',
    title: 'Swimming',
    location: 'Pool',
    repeat,
  });
  const saved: RowEdit[] = [];
  const now = home.at('08:00');
  const view = (): HouseholdView => ({ ...home.view, rows: withEdits(home.view.rows, saved) });

  function on(key: string) {
    const occurrence = occurrenceOf(view(), event.id, key);
    assert.ok(occurrence);
    return occurrence;
  }

  function save(memberId: string, edits: RowEdit[]) {
    const { rows } = view();
    const rowsAfter = withEdits(rows, edits);
    const me = rows.get('member', memberId) as Row<'member'>;
    for (const { entity, id, fields } of edits) {
      const before = rows.get(entity, id);
      const after = rowWithDefaults(entity, id, { ...before, ...fields });
      const write = { entity, me, rows, rowsAfter, before, after, editedEventIds: [], isPro };
      assert.equal(denialOf({ ...write, fields: Object.keys(fields) }), null);
    }
    saved.push(...edits);
  }

  const target = (kind: DutyKind, key = TODAY, everyDate = true) => ({
    occurrence: on(key),
    kind,
    everyDate,
  });
  const give = (by: string, choice: DutyChoice, ...where: Parameters<typeof target>) =>
    save(by, giveDuty(view().rows, target(...where), choice, { memberId: by, now }));
  const cover = (kind: DutyKind, key = TODAY) => coverOf(view(), on(key))?.[kind];
  const holder = (kind: DutyKind, key = TODAY) => `${cover(kind, key)?.state} ${cover(kind, key)?.memberId}`;
  const answer = (state: 'agreed' | 'declined', ...where: Parameters<typeof target>) =>
    save(
      'ben',
      answerAsk(view().rows, target(...where), cover(where[0], where[1])?.row as Row<'duty'>, state),
    );
  const decisions = (at = now) =>
    decisionsAhead(view(), at).map(({ gap, dateCount, isToday, everyDate }) =>
      [gap.kind, dateCount, isToday ? 'today' : 'later', everyDate ? 'series' : 'date'].join(' '),
    );
  return { home, event, now, view, save, target, give, cover, holder, answer, decisions };
}

test('a repeating gap is one entry, and what is past is left out', () => {
  const { home, decisions } = swimming();
  assert.deepEqual(decisions(), ['take 8 today series', 'collect 8 today series']);
  assert.deepEqual(decisions(home.at('16:30')), ['collect 8 today series', 'take 7 later series']);
});

test('taking it yourself, a helper and going alone each close a gap', () => {
  for (const choice of [ANA, { cover: 'helper', helperName: 'Gran' }, { cover: 'alone' }] as const) {
    const { give, decisions } = swimming();
    give('ana', choice, 'take');
    assert.deepEqual(decisions(), ['collect 8 today series']);
    give('ben', { cover: 'nobody' }, 'take', TUESDAY, false);
    assert.deepEqual(decisions(), ['collect 8 today series', 'take 1 later date']);
  }
});

test('an ask is unseen, then seen, then accepted', () => {
  const { give, save, cover, answer, holder, view, now } = swimming();
  const row = () => cover('take')?.row as Row<'duty'>;
  give('ana', BEN, 'take');
  assert.equal(isUnseen(row()), true);
  assert.equal(asksOf(view(), 'ben', now).length, 1);
  save('ben', [markSeen(row())]);
  assert.equal(isUnseen(row()), false);
  answer('agreed', 'take');
  assert.equal(holder('take', TUESDAY), 'agreed ben');
  assert.deepEqual(asksOf(view(), 'ben', now), []);
});

test('declining one date keeps the rest asked, and the asker is told until it is covered', () => {
  const { give, answer, holder, view, now } = swimming();
  give('ana', BEN, 'take');
  answer('declined', 'take', TODAY, false);
  assert.deepEqual([holder('take'), holder('take', TUESDAY)], ['open null', 'asked ben']);
  assert.equal(asksOf(view(), 'ben', now)[0]?.occurrence.occurrenceKey, TUESDAY);
  assert.equal(declinesFor(view(), 'ana', now).length, 1);
  give('ana', ANA, 'stay', TODAY, false);
  assert.deepEqual(declinesFor(view(), 'ana', now), []);
});

test('a swap changes one date, and a change to the series takes that date along', () => {
  const { give, answer, holder } = swimming();
  give('ben', BEN, 'take');
  give('ana', ANA, 'take', TODAY, false);
  assert.deepEqual([holder('take'), holder('take', TUESDAY)], ['agreed ana', 'agreed ben']);
  give('ana', BEN, 'take');
  assert.deepEqual([holder('take'), holder('take', TUESDAY)], ['asked ben', 'agreed ben']);
  answer('declined', 'take');
  give('ana', ANA, 'take');
  assert.deepEqual([holder('take'), holder('take', TUESDAY)], ['agreed ana', 'agreed ana']);
});

test('whoever has a series is told of a date that another adult took over, whichever claim came first', () => {
  const { give, answer, home, view, now } = swimming();
  const told = (memberId: string, at = now) =>
    takenOverFrom(view(), memberId, at).map(({ row }) => `${row.kind} ${row.occurrenceKey}`);
  give('ben', BEN, 'take', TODAY, false);
  give('ana', ANA, 'take', TUESDAY);
  give('ana', ANA, 'collect');
  give('ben', BEN, 'collect', TUESDAY, false);
  assert.deepEqual([told('ana'), told('ben')], [[`take ${TODAY}`, `collect ${TUESDAY}`], []]);
  // She asked for this one herself, and by the evening today's is over.
  give('ana', BEN, 'take', TUESDAY, false);
  answer('agreed', 'take', TUESDAY, false);
  assert.deepEqual(told('ana', home.at('18:00')), [`collect ${TUESDAY}`]);
});

test('the next uncovered duty of today is found until it is covered, asked or over', () => {
  const { give, home, view } = swimming();
  const next = (time: string) => nextUncoveredToday(view(), home.at(time))?.kind;
  assert.deepEqual(['08:00', '16:30', '17:02', '17:05'].map(next), ['take', 'collect', 'collect', undefined]);
  give('ana', ANA, 'take');
  assert.equal(next('08:00'), 'collect');
  give('ana', BEN, 'collect');
  assert.equal(next('08:00'), undefined);
  assert.equal(nextUncoveredToday(swimming({ isPro: false }).view(), home.at('08:00')), null);
});

test('an ask months ahead can be answered, also without Pro', () => {
  const { home, event, view, now, answer } = swimming({ isPro: false, repeat: 'FREQ=MONTHLY;INTERVAL=3' });
  home.duty(event, 'take', 'ben', { state: 'asked', askedBy: 'ana', askedAt: now });
  const [ask] = asksOf(view(), 'ben', home.at('18:00'));
  assert.equal(ask?.occurrence.occurrenceKey, '2027-08-10');
  answer('agreed', 'take', '2027-08-10');
  assert.deepEqual(asksOf(view(), 'ben', now), []);
});

test('a date that moves into a clash is asked again, and accepting it settles the ask', () => {
  const { home, event, give, answer, view, now, decisions } = swimming();
  give('ben', BEN, 'stay');
  home.event('10:00', '11:00', { memberId: 'ben' });
  home.changeDate(event, TODAY, home.span('10:30', '11:30'));
  assert.deepEqual(decisions(), ['asked 1 today date']);
  assert.equal(asksOf(view(), 'ben', now).length, 1);
  answer('agreed', 'stay', TODAY, false);
  assert.deepEqual(decisions(), ['clash 1 today date']);
});

test('a pause takes its dates out of the gaps', () => {
  const { event, save, decisions } = swimming();
  save('ben', [pauseDuties(event, [{ from: TODAY, to: TUESDAY }])]);
  assert.deepEqual(decisions(), ['take 6 later series', 'collect 6 later series']);
});

test('a synced series takes duties like any other', () => {
  const { home, event, give, holder } = swimming({ repeat: null });
  home.calendar('club', { memberId: 'kit' });
  Object.assign(event, { calendarId: 'club', listsOccurrences: true });
  const [first = '', second = ''] = [TODAY, TUESDAY].map((date) => {
    const span = home.span(`${date}T16:00`, `${date}T17:00`);
    home.changeDate(event, String(span.start), span);
    return String(span.start);
  });
  give('ana', ANA, 'take', first);
  give('ben', BEN, 'take', second, false);
  assert.deepEqual([holder('take', first), holder('take', second)], ['agreed ana', 'agreed ben']);
});

test('of those who can, the lighter day comes first', () => {
  const { home, view, target, now } = swimming();
  home.event('09:00', '10:00', { drainScore: 2 });
  const found = whoCan(view(), target('take'), now);
  assert.deepEqual(
    found.map(({ member, obstacle, leaveBy }) => [member.id, obstacle, home.show(leaveBy ?? 0)]),
    [
      ['ben', null, '15:35'],
      ['ana', null, '15:35'],
    ],
  );
});

test('whoever cannot has a reason, the trips included, and never a private title', () => {
  const { home, view, target, now } = swimming({ repeat: null });
  home.event('15:00', '15:45', { title: 'Review' });
  home.event('17:15', '18:00', { title: 'Call' });
  home.event('15:30', '16:30', { memberId: 'ben', title: 'Therapy', redacted: true });
  const reasons = (kind: DutyKind, at = now) =>
    Object.fromEntries(
      whoCan(view(), target(kind, EVERY_DATE), at).map((one) => [one.member.id, one.obstacle]),
    );
  assert.deepEqual(reasons('take'), {
    ana: { kind: 'short', at: home.at('15:55'), title: 'Review', shortMin: 10, isAfter: false },
    ben: { kind: 'busy', at: home.at('15:55'), title: null },
  });
  assert.deepEqual(reasons('collect'), {
    ana: { kind: 'short', at: home.at('17:15'), title: 'Call', shortMin: 10, isAfter: true },
    ben: null,
  });
  assert.equal(reasons('collect', home.at('16:50')).ben?.kind, 'tooLate');
});

test('for a series, being free means on every date of the week', () => {
  const { home, view, target, now } = swimming();
  home.event('05-13T15:00', '05-13T18:00', { memberId: 'ben' });
  const bens = (everyDate: boolean) =>
    whoCan(view(), target('take', TODAY, everyDate), now).find(({ member }) => member.id === 'ben')?.obstacle;
  assert.equal(bens(false), null);
  assert.equal(bens(true)?.at, home.at('05-13T15:55'));
});

test('duties chosen in the editor are saved only with an outing', () => {
  const { home, view, now } = swimming();
  const countAt = (location: string) => {
    const form = { ...blankEventForm(home.zone, home.at('10:00'), 'liv'), title: 'Ballet', location };
    const saving = createEvent(view(), form, { memberId: 'ana', newId: () => 'ballet' });
    const choices = { take: ANA, collect: BEN };
    return chosenDuties(view(), { ...saving, everyDate: true }, choices, { memberId: 'ana', now }).length;
  };
  assert.deepEqual([countAt('Hall'), countAt('')], [2, 0]);
});
