import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { removeEvent, type Scope } from '@family-calendar/shared/events';
import type { Occurrence } from '@family-calendar/shared/schedule';
import { ActionButton, askToConfirm } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { askScope } from '../event/askScope';

async function askWhatGoes({ title, event }: Occurrence): Promise<Scope | null> {
  const question = `Delete “${title}”?`;
  if (event.repeat !== null) return askScope(question, ['this', 'later', 'all'], true);
  return (await askToConfirm({ title: question, confirmLabel: 'Delete', destructive: true })) ? 'all' : null;
}

export function DeleteEvent({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const navigation = useNavigation();
  const { zone } = useHousehold();
  const save = useSave();

  async function remove(): Promise<void> {
    const scope = await askWhatGoes(occurrence);
    if (scope && (await save(removeEvent(zone, occurrence, scope), { undoMessage: 'Event deleted' })))
      navigation.goBack();
  }

  return <ActionButton kind="danger" label="Delete event" onPress={() => void remove()} />;
}
