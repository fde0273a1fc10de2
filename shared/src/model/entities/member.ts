import * as z from 'zod';
import { declareEntity } from '../declaration';
import { TEXT_LIMITS } from '../limits';
import { instant, requiredText, rowId, textUpTo } from '../values';

export const member = declareEntity({
  fields: {
    /** Null for a child. Being a child, the child role and having no login are one fact. */
    userId: rowId.nullable().default(null),
    displayName: requiredText(TEXT_LIMITS.name, 'Add a name.'),
    colour: z.string().regex(/^#[0-9A-F]{6}$/, 'Choose a colour.'),
    role: z.enum(['organiser', 'adult', 'child']),
    /** Such as "Dad" or "Au pair". */
    label: textUpTo(TEXT_LIMITS.name).nullable().default(null),
    createdAt: instant,
  },
  fixed: ['createdAt'],
  serverOnly: ['userId'],
  writtenBy: 'memberRule',
  seenBy: 'everyone',
});
