const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const UNIT_ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

/** Each spelling with the one form that the patterns know. Every ordinal ends in "th". */
const FORMS = new Map<string, string>([
  ...UNITS.split(' ').map((word, value): [string, string] => [word, `${value}`]),
  ...TENS.split(' ').map((word, index): [string, string] => [word, `${index * 10 + 20}`]),
  ...UNIT_ORDINALS.split(' ').map((word, value): [string, string] => [word, `${value}th`]),
  ...Object.entries({
    '30th': 'thirtieth',
    '40': 'fourty',
    today: '2day tdy',
    tomorrow: 'tmrw tmr tmw tmro tomoz tomo 2moro 2morrow tomorow tommorow tommorrow tomorro',
    tonight: 'tonite 2nite',
    tuesday: 'tue tues teusday tusday',
    wednesday: 'weds wensday wednsday wendsday wedensday',
    thursday: 'thu thur thurs thrusday thurday',
    friday: 'fri firday',
    saturday: 'saterday',
    february: 'febuary',
    afternoon: 'arvo',
    week: 'wk',
    weeks: 'wks',
    weekend: 'wknd',
    next: 'nxt',
    before: 'b4',
    until: "til till 'til untill",
    about: 'approx approximately roughly ~',
    please: 'pls plz',
    oclock: "o'clock",
    at: '@',
    and: '&',
    '-': '– — --',
  }).flatMap(([form, spellings]) => spellings.split(' ').map((word): [string, string] => [word, form])),
]);

const TRANSCRIPT_REPAIRS: readonly (readonly [RegExp, string])[] = [
  [/[\s\u200B\uFEFF]+/g, ' '],
  [/(^| |, ?)(?:[Uu]+[mh]+|U[MH]|[Ee]rm+|er|[Hh]m+|[Aa]h+)(?:,|\.+|…)?(?= |$)/g, ''],
  [/([-,;:.!?…()|])[-,;:.!?…()| ]{4,}/g, '$1 '],
  [/\b(to)-(morrow|day|night)\b/gi, '$1$2'],
  [/(\d) ?([:/]) (\d)/g, '$1$2$3'],
  [/(\d) \. (\d\d)/g, '$1.$2'],
  [/\b([ap]) ?\. ?(m)\b(?: ?\.)?/gi, '$1$2'],
  [/(\d[ap])\.(m)\b\.?/gi, '$1$2'],
  [/ ['’] ?(s|t|m|d|ll|re|ve)\b/gi, "'$1"],
  [/\b(o) ?['’]? ?(clock)\b/gi, "$1'$2"],
];

/** Takes out the hesitations and the odd spacing that dictation leaves. */
export function repairTranscript(text: string): string {
  return TRANSCRIPT_REPAIRS.reduce((repaired, [fault, fix]) => repaired.replace(fault, fix), text);
}

export function plainForm(word: string): string {
  const lower = word.toLowerCase().replace(/[’‘]/g, "'");
  return FORMS.get(lower) ?? lower.replace(/^(\d+)(?:st|nd|rd)$/, '$1th');
}

/** "forty" and "five" as 45, "twenty" and "first" as 21th; null for words that make no one number. */
export function compoundNumber(tens: string, unit: string): string | null {
  const unitForm = plainForm(unit);
  const joins =
    TENS.split(' ').includes(tens.toLowerCase()) && /^\D/.test(unit) && /^[1-9](th)?$/.test(unitForm);
  return joins ? plainForm(tens).charAt(0) + unitForm : null;
}
