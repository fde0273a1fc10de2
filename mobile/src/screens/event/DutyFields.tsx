import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { chosenDuties, type DutyChoice } from '@family-calendar/shared/duties';
import {
  changeEvent,
  createEvent,
  eventForm,
  scopesFor,
  type EventForm,
} from '@family-calendar/shared/events';
import { dutyKind, type DutyKind } from '@family-calendar/shared/model';
import { isChild, withEdits } from '@family-calendar/shared/rows';
import {
  coverOf,
  isHome,
  occurrenceOf,
  stopLocation,
  type Occurrence,
} from '@family-calendar/shared/schedule';
import { RowGroup, Sheet, showToast } from '../../components';
import { newId, useHousehold, useProGate, type MyHousehold } from '../../hooks';
import { askingNow } from '../duties/askingNow';
import { DutyChoices } from '../duties/DutyChoices';
import { DutyRow } from '../duties/DutyRow';
import { titleOfDuty, wordsOfChoice, wordsOfCover } from '../duties/dutyWords';
import { AS_AN_EDIT, type FormPartProps } from './formParts';

interface Preview {
  view: MyHousehold;
  occurrence: Occurrence;
  kind: DutyKind;
}

interface Props extends FormPartProps {
  opened: EventForm;
  /** Null for a new event. */
  occurrence: Occurrence | null;
}

/** Who takes and collects. The choices stay in the form, and are saved with the event. */
export function DutyFields({ form, opened, occurrence }: Props): ReactElement | null {
  const view = useHousehold();
  const mayUse = useProGate();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [location, allDay, memberIds, duties] = useWatch({
    control: form.control,
    name: ['location', 'allDay', 'memberIds', 'duties'],
  });
  const areAllChildren =
    memberIds.length > 0 && memberIds.every((id) => isChild(view.rows.get('member', id)));
  if (allDay || !areAllChildren || stopLocation(location) === null || isHome(location)) return null;
  const cover = occurrence && coverOf(view, occurrence);

  function whoHas(kind: DutyKind): string | null {
    const chosen = duties[kind];
    if (chosen) return chosen.cover === 'nobody' ? null : wordsOfChoice(view, chosen);
    return cover && cover[kind].state !== 'open' ? wordsOfCover(view, cover[kind]) : null;
  }

  /** Who is free depends on the times in the form, so the sheet is shown the event as it would be saved. */
  function open(kind: DutyKind): void {
    const values = form.getValues();
    const after = eventForm.safeParse({ ...values, title: values.title.trim() || 'this event' }).data;
    if (!after) return void form.trigger();
    const editor = { memberId: view.me.id, newId };
    const change = { before: opened, after };
    const scope = occurrence && scopesFor(view.zone, occurrence, change).at(-1);
    const saving =
      occurrence && scope
        ? changeEvent(view, occurrence, change, scope, editor)
        : createEvent(view, after, editor);
    const chosen = chosenDuties(view, { ...saving, everyDate: true }, duties, askingNow(view));
    const saved = { ...view, rows: withEdits(view.rows, [...saving.edits, ...chosen]) };
    const outing = occurrenceOf(saved, saving.eventId, saving.occurrenceKey);
    if (outing && coverOf(saved, outing)) setPreview({ view: saved, occurrence: outing, kind });
    else showToast('Nobody is needed on this date.');
  }

  function choose(kind: DutyKind, choice: DutyChoice): void {
    form.setValue('duties', { ...duties, [kind]: choice }, AS_AN_EDIT);
    setPreview(null);
  }

  return (
    <>
      <RowGroup title="Who takes and collects">
        {dutyKind.options
          .filter((kind) => kind === 'stay' || whoHas('stay') === null)
          .map((kind) => (
            <DutyRow
              key={kind}
              kind={kind}
              who={whoHas(kind)}
              onPress={() => mayUse('family') && open(kind)}
            />
          ))}
      </RowGroup>
      {preview && (
        <Sheet
          open
          title={titleOfDuty(preview.view, preview.occurrence, preview.kind)}
          onClose={() => setPreview(null)}
        >
          <DutyChoices {...preview} everyDate onChoose={(choice) => choose(preview.kind, choice)} />
        </Sheet>
      )}
    </>
  );
}
