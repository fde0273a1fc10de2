import * as z from 'zod';
import { ENTITIES, type Row, type RowEdit } from '../model';
import type { HouseholdRows } from '../rows';
import { templatesInOrder } from './matching';

const { fields } = ENTITIES.template;

function listTyped(separator: RegExp, list: z.ZodArray<z.ZodString>): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const entries = text.split(separator).map((entry) => entry.trim());
    const { data, error } = list.safeParse(entries.filter(Boolean));
    // The form has one box for the list, so a problem in any entry belongs to that box.
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data ?? z.NEVER;
  });
}

/** A template as it is typed: keywords between commas, and an item a line. */
export const templateForm = z.object({
  name: fields.name,
  keywords: listTyped(/[,;\n]/, fields.keywords.unwrap()),
  items: listTyped(/\n/, fields.items.unwrap().min(1, 'Add at least one item.')),
});
export type TypedTemplate = z.input<typeof templateForm>;
export type TemplateContent = z.output<typeof templateForm>;

export function typedTemplate(template: Row<'template'> | undefined): TypedTemplate {
  const { name = '', keywords = [], items = [] } = template ?? {};
  return { name, keywords: keywords.join(', '), items: items.join('\n') };
}

/** A new template goes last. */
export function saveTemplate(rows: HouseholdRows, id: string, content: TemplateContent): RowEdit {
  if (rows.get('template', id)) return { entity: 'template', id, fields: content };
  const order = (templatesInOrder(rows).pop()?.order ?? 0) + 1;
  return { entity: 'template', id, fields: { ...content, order } };
}

export function moveTemplateUp(rows: HouseholdRows, templateId: string): RowEdit[] {
  const templates = templatesInOrder(rows);
  const index = templates.findIndex(({ id }) => id === templateId);
  if (index < 1) return [];
  templates.splice(index - 1, 0, ...templates.splice(index, 1));
  return templates.flatMap(({ id, order }, position): RowEdit[] =>
    order === position + 1 ? [] : [{ entity: 'template', id, fields: { order: position + 1 } }],
  );
}
