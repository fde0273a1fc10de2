import { TemplateEditorScreen } from '../../screens/checklists/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/checklists/TemplatesScreen';
import type { Area } from '../area';

export const checklistsArea: Area = {
  routes: {
    Templates: {
      screen: () => TemplatesScreen,
      title: 'Checklist templates',
      path: 'templates',
      pro: 'checklists',
    },
    TemplateEditor: {
      screen: () => TemplateEditorScreen,
      title: 'Template',
      path: 'edit-template',
      modal: true,
      pro: 'checklists',
    },
  },
};
