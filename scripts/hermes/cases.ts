/** A scenario, in the format of docs/scenarios.md, and its right answer. */
interface Case {
  name: string;
  scenario: object;
  /** A pattern is for an error. */
  answer: object | RegExp;
}

const on = (date: string, ...times: string[]): string[] => times.map((time) => `${date}T${time}`);
const today = (...times: string[]): string[] => on('2027-03-02', ...times);

/** The window holds exactly `minutes` of real time on the night that the clocks change. */
function changeNight(zone: string, date: string, next: string, minutes: number): Case {
  return {
    name: `a ${minutes}-minute slot fills 00:15 to 04:00 in ${zone} on ${date}`,
    scenario: {
      zone,
      now: `${date}T00:00`,
      members: { me: { window: ['00:15', '04:00'], bufferMin: 0 } },
      ask: { slots: { minutes, deadline: next } },
    },
    answer: { slots: [on(date, '00:15', '04:00')] },
  };
}

function calendarCase(name: string, zone: string, lines: string[], starts: string[]): Case {
  const event = ['BEGIN:VEVENT', 'UID:1', 'SUMMARY:Café', 'DURATION:PT1H', ...lines, 'END:VEVENT'];
  const file = ['BEGIN:VCALENDAR', ...event, 'END:VCALENDAR'].join('\r\n');
  return {
    name,
    scenario: { zone, ask: { calendar: { file, from: '2027-01-01', to: '2028-01-01' } } },
    answer: { starts },
  };
}

/** Noon UTC in January and in July, on that zone's clock. */
function offsets(zone: string, january: string, july: string): Case {
  const lines = ['DTSTART:20270115T120000Z', 'RRULE:FREQ=MONTHLY;INTERVAL=6;COUNT=2'];
  return calendarCase(`the offsets of ${zone}`, zone, lines, [`2027-01-${january}`, `2027-07-${july}`]);
}

function request(text: string, read: object): Case {
  const unsaid = {
    title: null,
    deadline: null,
    minutes: null,
    energy: null,
    location: null,
    from: null,
    to: null,
  };
  return { name: `reads "${text}"`, scenario: { ask: { parse: { text } } }, answer: { ...unsaid, ...read } };
}

const club = {
  start: '2027-03-02T10:00',
  end: '2027-03-02T12:00',
  member: 'child',
  location: 'Dojo',
  take: 'me',
};
const clubDay = { places: { Dojo: 20 }, events: [club] };

export const CASES: Case[] = [
  offsets('UTC', '15T12:00', '15T12:00'),
  offsets('Europe/London', '15T12:00', '15T13:00'),
  offsets('America/St_Johns', '15T08:30', '15T09:30'),
  offsets('Asia/Kolkata', '15T17:30', '15T17:30'),
  offsets('Asia/Calcutta', '15T17:30', '15T17:30'),
  offsets('Asia/Kathmandu', '15T17:45', '15T17:45'),
  offsets('Europe/Kyiv', '15T14:00', '15T15:00'),
  offsets('Europe/Amsterdam', '15T13:00', '15T14:00'),
  offsets('Australia/Lord_Howe', '15T23:00', '15T22:30'),
  offsets('Pacific/Chatham', '16T01:45', '16T00:45'),
  {
    name: 'an unknown zone is refused',
    scenario: { zone: 'Mars/Olympus', ask: {} },
    answer: /That is not a known time zone/,
  },
  changeNight('Europe/London', '2027-03-28', '2027-03-29', 165),
  changeNight('Europe/London', '2027-10-31', '2027-11-01', 285),
  changeNight('America/New_York', '2027-03-14', '2027-03-15', 165),
  {
    name: 'taking a child adds trips and buffers',
    scenario: { ...clubDay, ask: { day: { date: '2027-03-02' } } },
    answer: {
      travel: [today('09:35', '09:55'), today('10:00', '10:20')],
      buffers: [today('09:20', '09:35'), today('10:20', '10:35')],
      drain: 0,
      drained: false,
    },
  },
  {
    name: 'a slot keeps clear of them',
    scenario: {
      ...clubDay,
      members: { me: { window: ['09:00', '11:30'] } },
      ask: { slots: { minutes: 45, deadline: '2027-03-03' } },
    },
    answer: { slots: [today('10:35', '11:20')] },
  },
  {
    name: 'a weekly club keeps its time after the clocks change, and nobody collects',
    scenario: {
      ...clubDay,
      events: [{ ...club, repeat: 'FREQ=WEEKLY' }],
      ask: { gaps: { date: '2027-03-30' } },
    },
    answer: { gaps: [{ kind: 'collect', member: 'child', at: '2027-03-30T12:00' }] },
  },
  calendarCase(
    'a repeat follows its own zone, whose clocks change on another day',
    'Europe/London',
    ['DTSTART;TZID=America/New_York:20270308T090000', 'RRULE:FREQ=WEEKLY;COUNT=4'],
    ['2027-03-08T14:00', '2027-03-15T13:00', '2027-03-22T13:00', '2027-03-29T14:00'],
  ),
  calendarCase(
    'the last Friday of each month, in a zone with a Windows name',
    'Europe/London',
    ['DTSTART;TZID=W. Europe Standard Time:20270226T180000', 'RRULE:FREQ=MONTHLY;BYDAY=-1FR;COUNT=3'],
    ['2027-02-26T17:00', '2027-03-26T17:00', '2027-04-30T17:00'],
  ),
  request('water the plants this afternoon', {
    title: 'water the plants',
    from: '2027-03-02T12:00',
    to: '2027-03-02T17:00',
  }),
  request('email Zoë for 45 minutes by Friday', { title: 'email Zoë', minutes: 45, deadline: '2027-03-05' }),
  request('renew the passport by 12 April', { title: 'renew the passport', deadline: '2027-04-12' }),
];
