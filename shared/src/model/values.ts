import * as z from 'zod';
import { MINUTES_PER_DAY } from '../time';
import { ESTIMATE_MIN, TEXT_LIMITS, TRAVEL_MIN } from './limits';

export function wholeNumber(least: number, most: number, unit = ''): z.ZodInt {
  const error = `Enter a whole number from ${least} to ${most}${unit && ` ${unit}`}.`;
  return z.int({ error }).min(least, { error }).max(most, { error });
}

export function textUpTo(most: number): z.ZodString {
  // Pasted text can hold a NUL, which PostgreSQL cannot store.
  return z
    .string()
    .overwrite((text) => text.replace(/\0/g, ''))
    .trim()
    .max(most, `Keep this to ${most} characters.`);
}

export function requiredText(most: number, whenEmpty: string): z.ZodString {
  return textUpTo(most).min(1, whenEmpty);
}

export const rowId = z.string().regex(/^[\w.:|*-]{1,200}$/, 'That is not a valid id.');
export const instant = z.int().min(Date.parse('1900-01-01')).max(Date.parse('2200-01-01'));
export const localDate = z.iso
  .date('Enter a date.')
  .refine((date) => date >= '1900' && date < '2200', 'Choose a date between 1900 and 2199.');
export const wallMinutes = wholeNumber(0, MINUTES_PER_DAY);
export const flag = z.boolean().default(false);

/** Wall-clock hours. An end at or before the start lies on the next day. */
export const wallHours = z.object({ start: wallMinutes, end: wallMinutes });
export type WallHours = z.infer<typeof wallHours>;

/** Both dates are included. */
export const dateRange = z
  .object({ from: localDate, to: localDate })
  .refine(({ from, to }) => from <= to, 'The last day is before the first.');
export type DateRange = z.infer<typeof dateRange>;

export const itemTitle = requiredText(TEXT_LIMITS.title, 'Add a title.');
export const locationText = textUpTo(TEXT_LIMITS.location);
export const estimateMinutes = wholeNumber(ESTIMATE_MIN.least, ESTIMATE_MIN.most, 'minutes');
export const travelMinutes = wholeNumber(0, TRAVEL_MIN.most, 'minutes');
export const drainScore = wholeNumber(0, 3);

export const energy = z.enum(['low', 'medium', 'high']);
export type Energy = z.infer<typeof energy>;

export const tripMode = z.enum(['drive', 'walk', 'transit', 'bike']);
export type TripMode = z.infer<typeof tripMode>;

export const dutyKind = z.enum(['take', 'collect', 'stay']);
export type DutyKind = z.infer<typeof dutyKind>;

/** What a member does at an event or task: attends it themselves, or has a duty at it. */
export const itemPart = z.enum(['own', ...dutyKind.options]);
export type ItemPart = z.infer<typeof itemPart>;

/** The occurrence key of a whole series, and of a one-off. */
export const EVERY_DATE = '*';

/**
 * Names one occurrence of a series however it moves: its original date in a local series,
 * and its original start (an instant in digits, or a date if all-day) in a synced one.
 */
export const occurrenceKey = z
  .string()
  .regex(/^(\*|\d{4}-\d\d-\d\d|-?\d{1,14})$/, 'That is not an occurrence.');

/**
 * Sent in place of a location that the viewer may not read, so that trips can still be drawn.
 * Two of one member's stops have the same key when they are at the same place.
 */
export const hiddenStop = z.object({
  key: z.string().max(64),
  minutes: z.int().nullable(),
  parkMin: z.int().optional(),
});
export type HiddenStop = z.infer<typeof hiddenStop>;

/** The fields that make an event or task a stop. */
export const stopFields = {
  location: locationText.nullable().default(null),
  /** A saved place that the location was linked to by hand. */
  placeId: rowId.nullable().default(null),
  /** The item's own minutes from home. */
  travelMin: travelMinutes.nullable().default(null),
  hiddenStop: hiddenStop.nullable().default(null),
};
