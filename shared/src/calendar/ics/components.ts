import ICAL from 'ical.js';
import type { Pause } from '../source';
import { BadEventError, CalendarFileError, FILE_LIMITS, refuseTooMany } from './limits';

/** A BEGIN…END block, with its lines by property name. A line is parsed only when it is asked for. */
export interface Component {
  name: string;
  lines: Map<string, string[]>;
  children: Component[];
}

export interface Property {
  value: string;
  parameters: Record<string, string | undefined>;
}

const LINES_BETWEEN_PAUSES = 2000;
const DEEPEST_BLOCK = 8;

function refuseTooManyLines(text: string): void {
  const lineEnd = /[\r\n]+/g;
  for (let lines = 1; lineEnd.test(text); lines++) refuseTooMany('lines', lines);
}

// ICAL.parse gives up on the whole file at its first bad line, so the blocks are found here.
export async function readCalendars(text: string, pause: Pause): Promise<Component[]> {
  refuseTooManyLines(text);
  const file: Component = { name: '', lines: new Map(), children: [] };
  const open: Component[] = [];
  let count = 0;
  let blocks = 0;
  // A folded line goes on after a line end and one space or tab.
  for (const [folded] of text.matchAll(/[^\r\n]+(?:[\r\n]+[ \t][^\r\n]*)*/g)) {
    if (++count % LINES_BETWEEN_PAUSES === 0) await pause();
    const line = folded.replace(/[\r\n]+[ \t]/g, '').trim();
    const name = /^[\w-]*/.exec(line)?.[0].toUpperCase() ?? '';
    if (name === 'BEGIN' || name === 'END') {
      const block = line
        .slice(name.length + 1)
        .trim()
        .toUpperCase();
      // No block lies in one of its own kind, so a BEGIN also ends one that was left open.
      const depth = open.findIndex((component) => component.name === block);
      if (depth >= 0) open.length = depth;
      if (name === 'END' || open.length >= DEEPEST_BLOCK) continue;
      refuseTooMany('blocks', ++blocks);
      const component: Component = { name: block, lines: new Map(), children: [] };
      (open[open.length - 1] ?? file).children.push(component);
      open.push(component);
    } else {
      const lines = open[open.length - 1]?.lines;
      if (!lines?.get(name)?.push(line)) lines?.set(name, [line]);
    }
  }
  const calendars = childrenNamed(file, 'VCALENDAR');
  if (calendars.length === 0) {
    throw new CalendarFileError(
      'This file is not a calendar. Choose an .ics file; if yours came in a .zip, unzip it first.',
    );
  }
  if (open[0]?.name === 'VCALENDAR')
    throw new CalendarFileError('This calendar file is cut off before its end. Export it again.');
  return calendars;
}

export function childrenNamed({ children }: Component, name: string): Component[] {
  return children.filter((child) => child.name === name);
}

// Every value is read as text: ical.js would cut dates and rules to the form that they should have had.
const AS_TEXT = {
  ...ICAL.design.icalendar,
  property: {},
  value: { unknown: ICAL.design.icalendar.value.text, text: ICAL.design.icalendar.value.text },
};

function refuseOversizeSeries(name: string, lines: readonly string[]): void {
  if (name.endsWith('RULE') && lines.length > FILE_LIMITS.rulesOfSeries)
    throw new BadEventError(`It has more than ${FILE_LIMITS.rulesOfSeries} repeat rules.`);
  if (name.endsWith('DATE') && lines.join('').length > FILE_LIMITS.listedCharactersOfSeries)
    throw new BadEventError('It lists too many dates.');
}

export function propertiesOf(component: Component, name: string): Property[] {
  const lines = component.lines.get(name) ?? [];
  refuseOversizeSeries(name, lines);
  return lines.flatMap((line) => {
    try {
      const [, parameters, , value] = ICAL.parse.property(line, AS_TEXT) as [
        string,
        Property['parameters'],
        string,
        string,
      ];
      return value.trim() ? [{ parameters, value: value.trim() }] : [];
    } catch (cause) {
      // Without its times an event would be wrong; without anything else it is only plainer.
      if (!/^(DT(START|END)|DURATION|(R|EX)(RULE|DATE)|RECURRENCE-ID)$/.test(name)) return [];
      throw new BadEventError(`Its ${name} line cannot be read.`, { cause });
    }
  });
}

export function textOf(component: Component, name: string): string {
  return propertiesOf(component, name)[0]?.value ?? '';
}
