import type { UseFormReturn } from 'react-hook-form';
import type { EventForm } from '@family-calendar/shared/events';

export interface FormPartProps {
  form: UseFormReturn<EventForm>;
}

export const AS_AN_EDIT = { shouldDirty: true, shouldValidate: true } as const;
