import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  askToConfirm,
  Banner,
  Box,
  Panel,
  showProblem,
  showToast,
} from '../../components';
import { useHousehold, useToday, type RefusedSave } from '../../hooks';
import { formatCount } from '../../lib/format';
import { describeEdit, type EditWords } from '../../lib/review/describeEdit';
import { appStore } from '../../store/appStore';

/** An import can hold thousands. */
const MOST_SHOWN = 12;
/** Saving these again would be refused again. */
const HOPELESS: RefusedSave['code'][] = ['slotClash', 'leftHousehold', 'unreadable'];

function Edit({ kind, name, lines }: EditWords): ReactElement {
  return (
    <Box className="gap-0.5">
      <AppText variant="note">{kind}</AppText>
      {name ? (
        <AppText variant="strong" selectable>
          {name}
        </AppText>
      ) : null}
      {lines.map(({ label, value }) => (
        <Box key={label} className="flex-row gap-2">
          <AppText variant="plain" tone="muted" className="min-w-20">
            {label}
          </AppText>
          <AppText variant="plain" selectable className="flex-1">
            {value}
          </AppText>
        </Box>
      ))}
    </Box>
  );
}

export function RefusedCard({ save }: { save: RefusedSave }): ReactElement {
  const { code, message, edits } = save;
  const navigation = useNavigation();
  const view = useHousehold();
  const today = useToday();
  // A proposal only records the block beside it.
  const entered = edits.filter(({ entity }) => entity !== 'proposal' || edits.length === 1);
  const block = code === 'slotClash' ? edits.find((edit) => edit.entity === 'block') : undefined;
  const task =
    block && view.rows.get('task', block.fields.taskId ?? view.rows.get('block', block.id)?.taskId ?? '');

  async function retry(): Promise<void> {
    await appStore.retryRefused(save);
    showToast('Trying again');
  }

  async function discard(): Promise<void> {
    const question = { title: 'Discard this change?', message: 'What you entered will be gone.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Discard' })) await appStore.discardRefused(save);
  }

  async function findNewTime(taskId: string): Promise<void> {
    await appStore.discardRefused(save);
    navigation.navigate('TaskDetail', { taskId });
  }

  return (
    <Panel className="gap-3">
      {entered.slice(0, MOST_SHOWN).map((edit, index) => (
        <Edit key={index} {...describeEdit(view, edit, today)} />
      ))}
      {entered.length > MOST_SHOWN && (
        <AppText variant="note">And {formatCount(entered.length - MOST_SHOWN, 'more item')}</AppText>
      )}
      <Banner tone="warning" message={message} />
      <Box className="flex-row flex-wrap justify-end gap-2">
        <ActionButton compact kind="link" label="Discard" onPress={() => discard().catch(showProblem)} />
        {task && (
          <ActionButton
            compact
            kind="soft"
            label="Find a new time"
            onPress={() => findNewTime(task.id).catch(showProblem)}
          />
        )}
        {!HOPELESS.includes(code) && (
          <ActionButton compact kind="soft" label="Try again" onPress={() => retry().catch(showProblem)} />
        )}
      </Box>
    </Panel>
  );
}
