import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, minutesIn, readWallTime, spanOfDates, weekdayOfDate, writeWallTime, zoneNamed } from '..';

const newYork = zoneNamed('America/New_York');

test('a wall time that a clock change skips moves forward', () => {
  assert.equal(writeWallTime(newYork, readWallTime(newYork, '2027-03-14T02:30')), '2027-03-14T03:30');
});

test('a wall time that occurs twice takes the first', () => {
  assert.equal(readWallTime(newYork, '2027-11-07T01:30'), Date.parse('2027-11-07T05:30Z'));
});

test('a day has 23 to 25 hours, also where midnight is skipped', () => {
  const hours = (zone, date) => minutesIn(spanOfDates(zoneNamed(zone), date)) / 60;
  assert.equal(hours('America/New_York', '2027-03-14'), 23);
  assert.equal(hours('America/New_York', '2027-11-07'), 25);
  assert.equal(hours('Australia/Lord_Howe', '2027-10-03'), 23.5);
  assert.equal(hours('America/Havana', '2027-03-14'), 23);
});

test('weekdays count from Sunday, before 1970 too', () => {
  assert.deepEqual(['2027-03-07', '2027-03-02', '1969-12-27'].map(weekdayOfDate), [0, 2, 6]);
});

test('an unknown zone is an error, not a wrong time', () => {
  assert.throws(() => zoneNamed('Nowhere/Land').offsetAt(0), /Unknown time zone/);
});

test('wall times agree with Intl and read back', () => {
  const names = [
    'Europe/London',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
  ];
  const minutes = fc.integer({
    min: Date.parse('2026-01-01') / 60_000,
    max: Date.parse('2029-01-01') / 60_000,
  });
  const property = fc.property(fc.constantFrom(...names), minutes, (name, minute) => {
    const instant = minute * 60_000;
    const written = writeWallTime(zoneNamed(name), instant);
    assert.equal(
      written,
      new Date(instant).toLocaleString('sv', { timeZone: name }).slice(0, 16).replace(' ', 'T'),
    );
    assert.ok([0, HOUR / 2, HOUR].includes(instant - readWallTime(zoneNamed(name), written)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
