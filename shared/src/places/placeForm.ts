import * as z from 'zod';
import { ENTITIES, TEXT_LIMITS, rowWithDefaults, travelMinutes, type RowEdit } from '../model';
import type { HouseholdRows } from '../rows';
import { nameKey, stopLocation } from '../schedule';
import {
  canHoldAliases,
  minutesBetween,
  pairEdits,
  placeEdit,
  placesInOrder,
  tidyAliases,
  type Place,
} from './savedPlaces';

const placeValues = z
  .object(ENTITIES.place.fields)
  .pick({ name: true, mode: true, driveMin: true, walkMin: true, transitMin: true, bikeMin: true })
  .required()
  .extend({
    parkMin: ENTITIES.place.fields.parkMin.unwrap().nullable(),
    /** One a line. */
    aliases: z.string(),
    pairs: z.array(z.object({ placeId: z.string(), minutes: travelMinutes.nullable() })),
  });
export type PlaceForm = z.infer<typeof placeValues>;

function aliasesIn({ name, aliases }: Pick<PlaceForm, 'name' | 'aliases'>): string[] {
  return tidyAliases(name, aliases.split('\n'));
}

/** The editor's rules. A name that is newly typed may not be another place's. */
export function placeForm(rows: HouseholdRows, place: Place | null): z.ZodType<PlaceForm, PlaceForm> {
  const namesOf = ({ name, aliases }: Place): string[] => [name, ...aliases].map(nameKey);
  const clashOf = (name: string): string | null => {
    if (place && namesOf(place).includes(nameKey(name))) return null;
    if (name !== '' && stopLocation(name) === null) return `“${name}” needs no travel, so it needs no place.`;
    const other = rows.all('place').find((one) => namesOf(one).includes(nameKey(name)));
    return other ? `“${name}” already means ${other.name}. Use another name, or merge the two.` : null;
  };
  return placeValues.superRefine((values, context) => {
    const aliases = aliasesIn(values);
    const problems = {
      name: clashOf(values.name),
      aliases: canHoldAliases(aliases)
        ? aliases.map(clashOf).find(Boolean)
        : `Keep this to 50 names of up to ${TEXT_LIMITS.location} characters.`,
    };
    for (const [field, message] of Object.entries(problems))
      if (message) context.addIssue({ code: 'custom', path: [field], message });
  });
}

export function formOfPlace(rows: HouseholdRows, place: Place | null): PlaceForm {
  const { name, aliases, mode, driveMin, walkMin, transitMin, bikeMin, parkMin } =
    place ?? rowWithDefaults('place', '', { name: '' });
  const pairs = placesInOrder(rows)
    .filter(({ id }) => id !== place?.id)
    .map(({ id }) => ({ placeId: id, minutes: place && minutesBetween(rows, place.id, id) }));
  return {
    name,
    aliases: aliases.join('\n'),
    mode,
    driveMin,
    walkMin,
    transitMin,
    bikeMin,
    parkMin: parkMin || null,
    pairs,
  };
}

/** Only what the user changed. A renamed place goes on answering to its old name, so its items keep their trips. */
export function placeFormEdits(
  rows: HouseholdRows,
  id: string,
  opened: PlaceForm,
  saved: PlaceForm,
): RowEdit[] {
  const fieldsOf = ({ pairs, ...form }: PlaceForm): Record<string, unknown> => ({
    ...form,
    parkMin: form.parkMin ?? 0,
    aliases: tidyAliases(form.name, [...aliasesIn(form), opened.name]),
  });
  const before = fieldsOf(opened);
  const changed = Object.entries(fieldsOf(saved)).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  return [
    placeEdit(id, { ...Object.fromEntries(changed), ...(opened.name === '' && { savedByHand: true }) }),
    ...saved.pairs.flatMap(({ placeId, minutes }, index) =>
      minutes === opened.pairs[index]?.minutes || !rows.get('place', placeId)
        ? []
        : pairEdits(rows, id, placeId, minutes),
    ),
  ];
}
