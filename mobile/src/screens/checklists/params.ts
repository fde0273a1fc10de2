export {};

declare global {
  interface AppRoutes {
    Templates: undefined;
    TemplateEditor: { templateId?: string } | undefined;
  }
}
