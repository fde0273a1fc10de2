import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refusalOf, signUpUser, startTestServer } from '../../test';

const server = await startTestServer();
const user = await signUpUser(server);
after(() => server.stop());

const holidays = async (query) => (await user.get(`/holidays?${query}`).expect(200)).body.holidays;
const namesOn = (list, day) => list.filter(({ date }) => date === day).map(({ name }) => name);

test('a region has its own public holidays, and mere observances are left out', async () => {
  const [bavaria, germany] = [
    await holidays('country=DE&region=BY&year=2027'),
    await holidays('country=DE&year=2027'),
  ];
  assert.deepEqual(namesOn(bavaria, '2027-01-06'), ['Epiphany']);
  assert.deepEqual(namesOn(germany, '2027-01-06'), []);
  assert.deepEqual(namesOn(germany, '2027-03-26'), ['Good Friday']);
  assert.deepEqual(namesOn(germany, '2027-02-14'), []);
  assert.ok(germany.every(({ date }) => date.startsWith('2027-')));
});

test('a holiday of several days is on each of them', async () => {
  const russia = await holidays('country=RU&year=2027');
  for (const day of ['02', '03', '04', '05', '06']) assert.equal(namesOn(russia, `2027-01-${day}`).length, 1);
});

test('an unknown region has its country’s holidays, an unknown country none, and a bad year is named', async () => {
  assert.deepEqual(
    await holidays('country=DE&region=constructor&year=2027'),
    await holidays('country=DE&year=2027'),
  );
  assert.deepEqual(await holidays('country=ZZ&year=2027'), []);
  assert.equal(await refusalOf(user.get('/holidays?country=DE&year=soon')), '400 invalid year');
});

test('countries come with their regions and time zones', async () => {
  const britain = (await user.get('/holidays/countries')).body.countries.find(({ code }) => code === 'GB');
  assert.equal(britain.name, 'United Kingdom');
  assert.ok(britain.regions.some(({ name }) => name === 'Scotland'));
  assert.ok(britain.zones.includes('Europe/London'));
});
