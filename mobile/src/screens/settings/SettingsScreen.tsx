import type { RowFields } from '@family-calendar/shared/model';
import { profileOf } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import {
  ChoiceRow,
  InitialDisc,
  ItemRow,
  Page,
  RowGroup,
  SegmentsRow,
  showProblem,
  type Option,
} from '../../components';
import { useHousehold, useSave, useSession, useSyncStatus } from '../../hooks';
import { formatCount, formatZoneName } from '../../lib/format';
import { chooseAppearance, useAppearanceChoice, type AppearanceChoice } from '../../theme';
import type { ScreenProps } from '../routeTypes';
import { useSignOut } from './useSignOut';

const APPEARANCES: Option<AppearanceChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const BUFFERS = [0, 5, 10, 15, 20, 30, 45, 60];
const HYPERFOCUS_LIMITS = [60, 75, 90, 120, 150, 180, 240];

function minuteOptions(presets: number[], chosen: number): Option<number>[] {
  return [...new Set([...presets, chosen])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: `${value} min` }));
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { rows, household, me, isPro } = useHousehold();
  const { email } = useSession();
  const { refused } = useSyncStatus();
  const save = useSave();
  const signOut = useSignOut();
  const appearance = useAppearanceChoice();
  const { bufferMin, hyperfocusMin } = profileOf(rows, me.id);
  const saveProfile = (fields: RowFields<'profile'>): void =>
    void save([{ entity: 'profile', id: me.id, fields }]);
  return (
    <Page>
      <RowGroup>
        <ItemRow
          leading={<InitialDisc name={me.displayName} colour={me.colour} size={44} />}
          title={me.displayName}
          subtitle={email ?? undefined}
          onPress={() => navigation.navigate('MemberEdit', { memberId: me.id })}
        />
        <ItemRow
          icon="sparkles-outline"
          title="Subscription"
          value={isPro ? 'Pro' : 'Free'}
          onPress={() => navigation.navigate('Paywall')}
        />
      </RowGroup>
      <RowGroup title="My day" note="At the hyperfocus limit, the app suggests one break.">
        <ItemRow
          icon="flash-outline"
          title="Energy profile"
          onPress={() => navigation.navigate('EnergyProfile')}
        />
        <ItemRow
          icon="time-outline"
          title="Working hours"
          onPress={() => navigation.navigate('WorkingHours', {})}
        />
        <ChoiceRow
          icon="pause-circle-outline"
          label="Buffer"
          options={minuteOptions(BUFFERS, bufferMin)}
          value={bufferMin}
          onChange={(minutes) => saveProfile({ bufferMin: minutes })}
        />
        <ChoiceRow
          icon="hourglass-outline"
          label="Hyperfocus limit"
          options={minuteOptions(HYPERFOCUS_LIMITS, hyperfocusMin)}
          value={hyperfocusMin}
          onChange={(minutes) => saveProfile({ hyperfocusMin: minutes })}
        />
        <ItemRow
          icon="notifications-outline"
          title="Notifications"
          onPress={() => navigation.navigate('NudgeSettings')}
        />
        <ItemRow icon="calendar-outline" title="Calendars" onPress={() => navigation.navigate('Calendars')} />
      </RowGroup>
      <RowGroup title="Household">
        <ItemRow
          icon="people-outline"
          title="Members"
          subtitle={me.role === 'organiser' ? 'Invite an adult, or add a child' : 'Add a child'}
          onPress={() => navigation.navigate('HouseholdMembers')}
        />
        <ItemRow
          icon="home-outline"
          title="Name and time zone"
          subtitle={`${household.name} · ${formatZoneName(household.timeZone)}`}
          onPress={me.role === 'organiser' ? () => navigation.navigate('HouseholdDetails') : undefined}
        />
        <ItemRow icon="location-outline" title="Places" onPress={() => navigation.navigate('Places')} />
        <ItemRow
          icon="list-outline"
          title="Checklist templates"
          onPress={() => navigation.navigate('Templates')}
        />
      </RowGroup>
      <RowGroup title="This device">
        <SegmentsRow
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(choice) => void chooseAppearance(choice).catch(showProblem)}
        />
        <ItemRow
          icon="sync-outline"
          title="Changes to review"
          value={refused.length > 0 ? formatCount(refused.length, 'change') : 'None'}
          onPress={() => navigation.navigate('Review')}
        />
      </RowGroup>
      <RowGroup title="Account">
        <ItemRow icon="key-outline" title="Password" onPress={() => navigation.navigate('Password')} />
        <ItemRow
          icon="archive-outline"
          title="Export or delete"
          onPress={() => navigation.navigate('YourData')}
        />
        <ItemRow icon="log-out-outline" tone="accent" title="Sign out" onPress={signOut} />
      </RowGroup>
    </Page>
  );
}
