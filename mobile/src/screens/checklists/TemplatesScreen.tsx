import { keywordsOf, moveTemplateUp, templatesInOrder } from '@family-calendar/shared/checklists';
import type { ReactElement } from 'react';
import { ActionButton, EmptyNotice, IconButton, ItemRow, Page, RowGroup } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { formatCount } from '../../lib/format';
import type { ScreenProps } from '../routeTypes';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { rows } = useHousehold();
  const save = useSave();
  const templates = templatesInOrder(rows);
  return (
    <Page
      footer={
        <ActionButton label="New template" icon="add" onPress={() => navigation.navigate('TemplateEditor')} />
      }
    >
      {templates.length === 0 ? (
        <EmptyNotice
          icon="list-outline"
          title="No templates yet"
          message="List what swimming needs once, and each event you save with “swimming” in its title gets that checklist."
        />
      ) : (
        <RowGroup note="When a title matches several, the one nearest the top is used.">
          {templates.map((template, index) => (
            <ItemRow
              key={template.id}
              title={template.name}
              subtitle={`${formatCount(template.items.length, 'item')} · ${keywordsOf(template).join(', ')}`}
              onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
              action={
                templates.length > 1 && (
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${template.name} up`}
                    disabled={index === 0}
                    onPress={() => void save(moveTemplateUp(rows, template.id))}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}
