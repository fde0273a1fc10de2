import { itemOf } from '@family-calendar/shared/schedule';
import type { Nudge } from '@family-calendar/shared/upNext';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useDeviceValue } from '../../hooks';
import { currentHousehold } from '../../hooks/useHousehold';
import { readResponse } from '../../lib/nudges/notices';
import { ARMED_IDS, keepNudging } from '../../lib/nudges/nudger';
import { notifier } from '../../platform/notifier';
import type { NoticeResponse } from '../../platform/notifierPort';
import { NudgeCard } from './NudgeCard';
import { useReply } from './useReply';

/** Keeps the system's notifications planned, acts on their buttons, and shows the newest nudge that is due. */
export function Nudges(): ReactElement | null {
  const navigation = useNavigation();
  const send = useReply();
  const [due, setDue] = useState<Nudge[]>([]);
  const [armedIds] = useDeviceValue(ARMED_IDS);

  const respond = useEffectEvent((response: NoticeResponse): void => {
    const view = currentHousehold();
    const { ref, reply } = readResponse(response) ?? {};
    const item = ref?.memberId === view.me.id ? itemOf(view, ref) : null;
    if (item && reply) send(item, reply);
    else if (item) navigation.navigate('ItemDetail', item.ref);
  });
  useEffect(() => keepNudging(setDue), []);
  useEffect(() => notifier.onResponse((response) => respond(response)), []);

  const newest = due.filter(({ id }) => armedIds.includes(id)).pop();
  return newest ? <NudgeCard key={newest.id} nudge={newest} /> : null;
}
