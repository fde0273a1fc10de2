import { readLimits } from '@family-calendar/shared/language';
import { NARROWINGS, narrowed, withLimits, type Narrowing } from '@family-calendar/shared/planning';
import type { Task, TaskChange } from '@family-calendar/shared/tasks';
import type { Span } from '@family-calendar/shared/time';
import { useState, type ReactElement } from 'react';
import { ActionButton, Box, Pill, TextBox } from '../../components';
import { useReadingContext } from './useReadingContext';

interface Props {
  task: Task;
  shown: readonly Span[];
  onChange: (change: TaskChange) => void;
}

const NOT_UNDERSTOOD = 'Try a day, a time or a length, such as “not Wednesday” or “after 6pm”.';

/** Adds one more condition, by a tap or in words. */
export function NoneFit({ task, shown, onChange }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const context = useReadingContext();

  function apply(): void {
    if (text.trim() === '') return onChange({});
    const { limits, estimateMin, deadline, dueTime, dueImplied, problem } = readLimits(text, context);
    // A day that lies past the due date is asked for in earnest, so the due date follows it.
    const movesDeadline = deadline !== null && (!dueImplied || deadline >= task.deadline);
    const change = {
      ...(limits.length > 0 && { limits: withLimits(task.limits, limits) }),
      ...(estimateMin !== null && { estimateMin }),
      ...(movesDeadline && { deadline, dueTime }),
    };
    if (problem !== null || Object.keys(change).length === 0) setError(problem ?? NOT_UNDERSTOOD);
    else onChange(change);
  }

  return (
    <>
      <Box className="flex-row flex-wrap gap-x-2">
        {(Object.keys(NARROWINGS) as Narrowing[]).map((narrowing) => (
          <Pill
            key={narrowing}
            label={NARROWINGS[narrowing]}
            onPress={() => onChange(narrowed(task, narrowing, shown, context.zone, context.now))}
          />
        ))}
      </Box>
      <TextBox
        look="boxed"
        label="Or in your own words"
        placeholder="After the school run"
        returnKeyType="search"
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={apply}
      />
      <ActionButton label="Show other times" onPress={apply} />
    </>
  );
}
