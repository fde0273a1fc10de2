import type { UseFormReturn } from 'react-hook-form';
import { chosenDuties } from '@family-calendar/shared/duties';
import {
  NO_OWNER,
  changeEvent,
  createEvent,
  peopleFields,
  scopesFor,
  warningsBeforeSaving,
  type EventForm,
  type EventSave,
} from '@family-calendar/shared/events';
import { reachOf } from '@family-calendar/shared/rows';
import type { Occurrence } from '@family-calendar/shared/schedule';
import { askToConfirm } from '../../components';
import { newId, useHousehold, useSave } from '../../hooks';
import { problemInWords } from '../../lib/moving/planMove';
import { appStore } from '../../store/appStore';
import { askingNow } from '../duties/askingNow';
import { askScope } from './askScope';

/** Asks what a save needs asking, then saves. Gives null when the form is to stay open. */
export function useEventSaving(
  form: UseFormReturn<EventForm>,
  opened: EventForm,
  occurrence: Occurrence | null,
): (values: EventForm) => Promise<EventSave | null> {
  const view = useHousehold();
  const save = useSave();

  function withDuties(saving: EventSave, { duties }: EventForm, everyDate: boolean): EventSave {
    const chosen = chosenDuties(view, { ...saving, everyDate }, duties, askingNow(view));
    return {
      ...saving,
      edits: [...saving.edits, ...chosen],
    };
  }

  async function editsFor(after: EventForm): Promise<EventSave | null> {
    const editor = { memberId: view.me.id, newId };
    if (occurrence === null) return withDuties(createEvent(view, after, editor), after, true);
    const change = { before: opened, after };
    const scope = await askScope('Which dates should change?', scopesFor(view.zone, occurrence, change));
    // A split copies the changes that were made to earlier dates.
    if (scope === 'later') await appStore.loadHistory(reachOf('event', occurrence.event));
    return scope && withDuties(changeEvent(view, occurrence, change, scope, editor), after, scope !== 'this');
  }

  async function isWantedAnyway(saving: EventSave): Promise<boolean> {
    const problems = warningsBeforeSaving(view, saving, occurrence);
    if (problems.length === 0) return true;
    return askToConfirm({
      title: 'This may not fit',
      message: [...new Set(problems.map((problem) => problemInWords(view, problem, Date.now())))].join('\n'),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  return async (values) => {
    if (peopleFields(view.rows, values.memberIds, view.me.id, occurrence?.event) === null) {
      form.setError('memberIds', { message: NO_OWNER });
      return null;
    }
    const saving = await editsFor(values);
    if (saving === null || !(await isWantedAnyway(saving))) return null;
    return (await save(saving.edits, { undoMessage: occurrence ? 'Event changed' : 'Event added' }))
      ? saving
      : null;
  };
}
