import {
  describeBlocker,
  freshTime,
  smallerEstimate,
  type FreshTime,
  type Repair,
} from '@family-calendar/shared/planning';
import { changeTask, giverOf, removeBlocks, removeTask } from '@family-calendar/shared/tasks';
import { MINUTE } from '@family-calendar/shared/time';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Box,
  IconDisc,
  ItemRow,
  RowGroup,
  type IconName,
  type Mood,
} from '../../components';
import { useHousehold, useNow, useSave, useToday } from '../../hooks';
import {
  formatCount,
  formatDayInSentence,
  formatDaySpan,
  formatDuration,
  wordingFor,
} from '../../lib/format';
import { useCommit } from '../suggest/useCommit';
import { memberName, scheduledInWords } from './taskWords';
import { useTaskActions } from './useTaskActions';

interface Props {
  repair: Repair;
  onChosen: () => void;
}

interface Choice {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Mood;
  act: () => unknown;
}

export function RepairChoices({ repair: { task, time, blocker }, onChosen }: Props): ReactElement {
  const navigation = useNavigation();
  const view = useHousehold();
  const { rows, zone, isPro } = view;
  const now = useNow() + MINUTE;
  const today = useToday();
  const save = useSave();
  const commit = useCommit();
  const actions = useTaskActions();
  const smallerMin = smallerEstimate(task);
  const giverId = task.parentId === null ? giverOf(rows, task) : null;
  const [whole, smaller] = useMemo(
    () =>
      [task.estimateMin, smallerMin].map((minutes) =>
        view.isPro && minutes !== null ? freshTime(view, task, now, minutes) : null,
      ),
    [view, task, now, smallerMin],
  );

  const describe = ({ time: fresh, deadline, dropsNamedTime, usesDueDay, stepsMoved }: FreshTime): string =>
    [
      formatDaySpan(zone, fresh, today),
      dropsNamedTime && 'instead of the time you named',
      usesDueDay && 'uses the day it is due',
      deadline !== null && `then due ${formatDayInSentence(deadline, today)}`,
      stepsMoved > 0 && `moves ${formatCount(stepsMoved, 'later step')}`,
    ]
      .filter(Boolean)
      .join(' · ');
  const accept = (fresh: FreshTime): unknown =>
    commit(fresh.edits, scheduledInWords(zone, fresh.time, today));
  const chooseByHand = (): void => navigation.navigate('TaskDetail', { taskId: task.id });
  const shrink = (estimateMin: number): unknown =>
    save([...changeTask(rows, task, { estimateMin }), ...removeBlocks(rows, task)], {
      undoMessage: 'Smaller, and back in Tasks',
    });

  const choices: (Choice | false)[] = [
    { title: 'Done', icon: 'checkmark', tone: 'success', act: () => actions.toggleDone(task) },
    {
      title: 'New time',
      subtitle: whole ? describe(whole) : 'Choose one yourself',
      icon: 'time',
      tone: 'accent',
      act: whole ? () => accept(whole) : chooseByHand,
    },
    smallerMin !== null && {
      title: 'Make it smaller',
      subtitle: `Just ${formatDuration(smallerMin)}${smaller ? ` · ${describe(smaller)}` : ''}`,
      icon: 'contract',
      tone: 'accent',
      act: () => (smaller ? accept(smaller) : shrink(smallerMin)),
    },
    {
      title: 'Let it go',
      subtitle: giverId === null ? 'Takes it off your list' : `Hands it back to ${memberName(rows, giverId)}`,
      icon: 'leaf',
      tone: 'muted',
      act: () =>
        giverId === null
          ? save(removeTask(rows, task), { undoMessage: 'Off your list' })
          : actions.decline(task),
    },
  ];
  const choosing = (act: () => unknown) => (): void => {
    onChosen();
    act();
  };

  return (
    <>
      <Box className="gap-0.5">
        <AppText variant="strong">{task.title}</AppText>
        <AppText variant="note">
          {formatDaySpan(zone, time, today)}
          {blocker && `. ${describeBlocker(blocker, wordingFor(view, task.memberId, now))}`}
        </AppText>
      </Box>
      <RowGroup>
        {choices
          .filter((choice) => choice !== false)
          .map(({ title, subtitle, icon, tone, act }) => (
            <ItemRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconDisc icon={icon} tone={tone} size={36} />}
              trailing={false}
              onPress={choosing(act)}
            />
          ))}
      </RowGroup>
      {isPro && (
        <ActionButton
          compact
          kind="link"
          className="-my-2"
          label="See other times"
          onPress={choosing(() => navigation.navigate('Suggest', { taskId: task.id }))}
        />
      )}
    </>
  );
}
