import type { Nudge } from '@family-calendar/shared/upNext';
import { useEffect, useState, type ReactElement } from 'react';
import { Hover } from '../../components';
import { watchNudges } from '../../lib/nudges/watchNudges';
import { wantBackgroundWork } from '../../platform/background';
import { NudgeCard } from './NudgeCard';
import { useReply } from './useReply';

/** Shows the nudge that is due, over any screen, and passes on what is answered in a notification. */
export function NudgeHost(): ReactElement | null {
  const [due, setDue] = useState<Nudge | null>(null);
  const send = useReply();
  useEffect(() => {
    // Someone else may move a pick-up while this app is closed.
    wantBackgroundWork(true).catch(console.warn);
    return watchNudges({ onDue: setDue, onReply: (item, reply) => void send(item, reply) });
  }, [send]);
  return (
    due && (
      <Hover>
        <NudgeCard key={due.id} nudge={due} />
      </Hover>
    )
  );
}
