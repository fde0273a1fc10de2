import type { Row } from '@family-calendar/shared/model';
import { isChild, membersInOrder } from '@family-calendar/shared/rows';
import type { Option } from '../../components';
import type { MyHousehold } from '../../hooks';

type Calendar = Row<'calendar'>;

export const MODES: Option<Calendar['mode']>[] = [
  { value: 'blocking', label: 'Blocking' },
  { value: 'context', label: 'Context only' },
];

export const MODE_MEANINGS: Record<Calendar['mode'], string> = {
  blocking: 'Its events take up time, and get buffers, travel and nudges.',
  context: 'Its events are shown, and leave the time free.',
};

export const SHARINGS: Option<Calendar['sharing']>[] = [
  { value: 'busy', label: 'Busy only' },
  { value: 'details', label: 'Full details' },
];

export const SHARING_MEANINGS: Record<Calendar['sharing'], string> = {
  busy: 'They see when you are busy, never a title or a place.',
  details: 'They see titles and places too.',
};

export function childMeaning({ displayName }: Row<'member'>): string {
  return `These become ${displayName}’s events. Every adult in the household sees their titles and places.`;
}

export function ownerOptions({ rows, me }: MyHousehold): Option<string>[] {
  const children = membersInOrder(rows).filter(isChild);
  return [
    { value: me.id, label: 'Mine' },
    ...children.map(({ id, displayName }) => ({ value: id, label: `${displayName}’s` })),
  ];
}

export const NEEDS_A_BUILD = 'Expo Go cannot read calendars. This needs a development build of the app.';
