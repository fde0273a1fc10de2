import { saveTemplate, templateForm, typedTemplate } from '@family-calendar/shared/checklists';
import { deletionOf } from '@family-calendar/shared/model';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormText, ItemRow, Page, RowGroup, askToConfirm, useFormHeader } from '../../components';
import { newId, useHousehold, useSave } from '../../hooks';
import type { ScreenProps } from '../routeTypes';

const LEAST_ITEM_LINES = 6;

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { rows } = useHousehold();
  const save = useSave();
  const [template] = useState(() => rows.get('template', route.params?.templateId ?? ''));
  const [id] = useState(() => template?.id ?? newId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateForm),
    defaultValues: typedTemplate(template),
  });
  const { close } = useFormHeader({
    title: template ? 'Edit template' : 'New template',
    dirty: formState.isDirty,
    onSave: handleSubmit(async (content) => {
      if (await save([saveTemplate(rows, id, content)])) close();
    }),
  });

  async function remove(name: string): Promise<void> {
    const question = {
      title: `Delete “${name}”?`,
      message: 'Events that already have this checklist keep it.',
    };
    if (!(await askToConfirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    if (await save([deletionOf('template', id)], { undoMessage: 'Template deleted' })) close();
  }

  return (
    <Page>
      <RowGroup note="Separate keywords with commas. They match whole words in an event’s title. With none, the name is used.">
        <FormText control={control} name="name" label="Name" placeholder="Swimming" autoFocus={!template} />
        <FormText
          control={control}
          name="keywords"
          label="Keywords"
          placeholder="swim, swimming, pool"
          autoCapitalize="none"
        />
      </RowGroup>
      <RowGroup>
        <FormText
          control={control}
          name="items"
          label="Items, one on each line"
          placeholder={'Towel\nGoggles\nCoin for the locker'}
          multiline
          numberOfLines={Math.max(LEAST_ITEM_LINES, (template?.items.length ?? 0) + 1)}
          style={{ minHeight: 140 }}
        />
      </RowGroup>
      {template && (
        <RowGroup>
          <ItemRow title="Delete template" tone="danger" onPress={() => void remove(template.name)} />
        </RowGroup>
      )}
    </Page>
  );
}
