import * as z from 'zod';
import { declareEntity } from '../declaration';
import { TEXT_LIMITS } from '../limits';
import { itemTitle, requiredText } from '../values';

export const template = declareEntity({
  fields: {
    name: requiredText(TEXT_LIMITS.name, 'Give the checklist a name.'),
    keywords: z
      .array(requiredText(TEXT_LIMITS.name, 'A keyword is empty.'))
      .max(50, 'Keep to 50 keywords.')
      .default([]),
    items: z.array(itemTitle).max(100, 'Keep to 100 items.').default([]),
    order: z.number().default(0),
  },
  writtenBy: 'anyAdult',
  pro: 'checklists',
  seenBy: 'everyone',
});
