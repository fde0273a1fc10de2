import { profileOf } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { Page, RowGroup, ToggleRow } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { formatDuration } from '../../lib/format';
import { ListeningLink } from './ListeningLink';
import { PermissionRows } from './PermissionRows';

export function NudgeSettingsScreen(): ReactElement {
  const { rows, me } = useHousehold();
  const save = useSave();
  const profile = profileOf(rows, me.id);
  const { bufferMin, hyperfocusMin } = profile;
  const switches = [
    [
      'nudgeGetReady',
      'Get ready',
      bufferMin > 0 ? `${bufferMin} min before you leave or start` : 'Needs a buffer in your energy profile',
    ],
    ['nudgeLeave', 'Time to leave', 'With what is still to pack'],
    ['nudgeLate', 'Running late', 'Once, 5 min after the start'],
    ['nudgeBreak', 'Take a break', `After ${formatDuration(hyperfocusMin)} in the app`],
  ] as const;
  return (
    <Page>
      <PermissionRows />
      <RowGroup
        title="Nudges"
        note="“I'm Here” cancels an item’s nudges. The late alert can also be turned off for one series or calendar."
      >
        {switches.map(([field, label, subtitle]) => (
          <ToggleRow
            key={field}
            label={label}
            subtitle={subtitle}
            value={profile[field]}
            onChange={(isOn) => void save([{ entity: 'profile', id: me.id, fields: { [field]: isOn } }])}
          />
        ))}
      </RowGroup>
      <ListeningLink />
    </Page>
  );
}
