import type { Row } from '@family-calendar/shared/model';

export const ROLE_WORDS: Record<Row<'member'>['role'], { name: string; meaning: string }> = {
  organiser: { name: 'Organiser', meaning: 'Invites and removes people, changes roles and buys Pro.' },
  adult: { name: 'Adult', meaning: 'Plans their own day and the children’s, and can ask other adults.' },
  child: { name: 'Child', meaning: 'Has no login. Any adult can plan their day.' },
};
