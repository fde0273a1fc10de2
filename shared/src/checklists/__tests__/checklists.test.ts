import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowWithDefaults, type RowEdit } from '../../model';
import { listedRows, withEdits, type HouseholdView } from '../../rows';
import { zoneNamed } from '../../time';
import {
  attachChecklist,
  checklistFor,
  moveTemplateUp,
  removeChecklist,
  saveTemplate,
  templateForm,
  tickEdit,
} from '..';

function householdWith(templates: Record<string, string[]>, isPro = true) {
  const household = rowWithDefaults('household', 'home', {});
  const view: HouseholdView = { rows: listedRows({}), household, zone: zoneNamed('UTC'), isPro };
  const save = (edits: RowEdit[]) => void (view.rows = withEdits(view.rows, edits));
  for (const [name, keywords] of Object.entries(templates)) {
    save([saveTemplate(view.rows, name, { name, keywords, items: [`${name} 1`, `${name} 2`] })]);
  }
  const list = (key = '*', id = 'event') => checklistFor(view.rows, id, key);
  function saveEvent(title: string, id = 'event') {
    save([{ entity: 'event', id, fields: { title } }]);
    save(attachChecklist(view, { id, title, checklistId: view.rows.get('event', id)?.checklistId ?? null }));
    return list('*', id).map(({ text }) => text);
  }
  return { view, save, saveEvent, list };
}

test('keywords match whole words or phrases in any case, and a name stands in for none', () => {
  const { saveEvent } = householdWith({ Sport: ['PE', '⚽', 'école', '水泳', '++'], 'School trip': [] });
  const titles = {
    'Open evening': undefined,
    'Preschool trips': undefined,
    Préécole: undefined,
    '!!': undefined,
    'Year 4 (pe)': 'Sport 1',
    'Match⚽️': 'Sport 1',
    'E\u0301COLE': 'Sport 1',
    今日は水泳です: 'Sport 1',
    'Year 4 SCHOOL  trip!': 'School trip 1',
  };
  for (const [title, first] of Object.entries(titles)) assert.equal(saveEvent(title, title)[0], first, title);
});

test('the first match is in the order of the list', () => {
  const { view, save, saveEvent } = householdWith({ B: ['swim'], A: ['swim'] });
  assert.equal(saveEvent('Swim', 'one')[0], 'B 1');
  save(moveTemplateUp(view.rows, 'A'));
  assert.equal(saveEvent('Swim', 'two')[0], 'A 1');
});

test('ticks are per occurrence, and survive another save and the deletion of the template', () => {
  const { save, saveEvent, list } = householdWith({ Swim: [], Gala: [] });
  saveEvent('Swim');
  save(
    list()
      .slice(0, 1)
      .map((entry) => tickEdit('event', '2027-03-02', { ...entry, done: true })),
  );
  save([{ entity: 'template', id: 'Swim', fields: { deleted: true } }]);
  assert.deepEqual(saveEvent('Swim gala'), ['Swim 1', 'Swim 2']);
  assert.deepEqual(
    ['2027-03-02', '2027-03-09'].map((key) => list(key).map(({ done }) => done)),
    [
      [true, false],
      [false, false],
    ],
  );
});

test('a removed checklist does not come back, but another can take its place, unticked', () => {
  const { view, save, saveEvent, list } = householdWith({ Swim: [], Dentist: [] });
  saveEvent('Swim');
  save(list().map((entry) => tickEdit('event', '*', { ...entry, done: true })));
  save(removeChecklist(view.rows, 'event'));
  assert.deepEqual(saveEvent('Swim'), []);
  assert.deepEqual(saveEvent('Dentist'), ['Dentist 1', 'Dentist 2']);
  assert.ok(list().every(({ done }) => !done));
});

test('nothing attaches without Pro', () => {
  assert.deepEqual(householdWith({ Swim: [] }, false).saveEvent('Swim'), []);
});

test('typed lists lose their blanks, and a problem is given to its box', () => {
  const typed = { name: ' Swim ', keywords: 'pool, ,gala,', items: 'Towel\r\n\n Hat, blue\n' };
  assert.deepEqual(templateForm.parse(typed), {
    name: 'Swim',
    keywords: ['pool', 'gala'],
    items: ['Towel', 'Hat, blue'],
  });
  const { error } = templateForm.safeParse({ ...typed, keywords: 'x'.repeat(99), items: ' ' });
  assert.deepEqual(
    error?.issues.map(({ path }) => path),
    [['keywords'], ['items']],
  );
});
