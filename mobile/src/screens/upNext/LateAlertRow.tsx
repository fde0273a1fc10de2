import { EVERY_DATE } from '@family-calendar/shared/model';
import { profileOf } from '@family-calendar/shared/rows';
import type { Item } from '@family-calendar/shared/schedule';
import { lateMuteOf, muteSeriesEdit } from '@family-calendar/shared/upNext';
import type { ReactElement } from 'react';
import { RowGroup, ToggleRow } from '../../components';
import { useHousehold, useSave } from '../../hooks';

export function LateAlertRow({ item }: { item: Item }): ReactElement | null {
  const { rows, me } = useHousehold();
  const save = useSave();
  const alerts =
    item.ref.memberId === me.id && item.blocking && !item.allDay && profileOf(rows, me.id).nudgeLate;
  if (!alerts || item.kind === 'task') return null;
  const mute = lateMuteOf(rows, item);
  const reach =
    item.ref.occurrenceKey === EVERY_DATE ? 'Once, 5 min after the start' : 'For every date of this series';
  return (
    <RowGroup>
      <ToggleRow
        label="Late alert"
        subtitle={mute === 'calendar' ? 'Off for its whole calendar' : reach}
        value={mute === null}
        disabled={mute === 'calendar'}
        onChange={(isOn) => void save([muteSeriesEdit(item, !isOn)])}
      />
    </RowGroup>
  );
}
