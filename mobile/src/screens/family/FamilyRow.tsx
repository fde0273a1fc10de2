import { useNavigation } from '@react-navigation/native';
import type { MemberDay } from '@family-calendar/shared/family';
import type { Item } from '@family-calendar/shared/schedule';
import { dateAt, type Instant } from '@family-calendar/shared/time';
import { memo, useState, type ReactElement } from 'react';
import { AppText, Box, Icon, InitialDisc, Tag, Tappable } from '../../components';
import type { MyHousehold } from '../../hooks';
import type { Axis } from './axis';
import { DayList } from './DayList';
import { headlineOf, labelOrRole, wordsOfStaleness } from './familyWords';
import { Track } from './Track';

/** On each side of a track. */
export const ROW_INSET = 14;

interface Props {
  view: MyHousehold;
  day: MemberDay;
  axis: Axis;
  now: Instant;
  /** The name stands beside the track, not above it. */
  wide: boolean;
}

export const FamilyRow = memo(function FamilyRow({ view, day, axis, now, wide }: Props): ReactElement {
  const navigation = useNavigation();
  const [unfolded, setUnfolded] = useState(false);
  const { member, drain, staleCalendar } = day;
  const { first, second } = headlineOf(view, day, now);
  const allDay = day.items.filter((item) => item.allDay);
  const toggle = (): void => setUnfolded(!unfolded);
  const open = (item: Item): void => navigation.navigate('ItemDetail', item.ref);

  return (
    <Box role="group" aria-label={member.displayName}>
      <Box className={wide ? 'flex-row items-center' : ''}>
        <Tappable
          role="button"
          aria-expanded={unfolded}
          onPress={toggle}
          className={`flex-row gap-3 px-3.5 pt-3 active:opacity-60 ${wide ? 'flex-1 pb-3' : 'pb-1'}`}
        >
          <InitialDisc name={member.displayName} colour={member.colour} />
          <Box className="flex-1 gap-px">
            <Box className="flex-row flex-wrap items-center gap-x-1.5">
              <AppText variant="strong" numberOfLines={1} className="max-w-full">
                {member.displayName}
              </AppText>
              <Tag label={labelOrRole(member)} colour={member.colour} />
              {drain.drained && (
                <Tag icon="battery-half" tone="warning" label={drain.lowEnergy ? 'Low energy' : 'Drained'} />
              )}
            </Box>
            <AppText variant="note" tone="ink" numberOfLines={2}>
              {first}
            </AppText>
            {second !== null && (
              <AppText variant="note" numberOfLines={wide ? 2 : 1}>
                {second}
              </AppText>
            )}
            {staleCalendar && (
              <AppText variant="note" tone="warning">
                {wordsOfStaleness(view.zone, staleCalendar, now)}
              </AppText>
            )}
          </Box>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Tappable>
        <Box
          className="gap-3 py-3"
          style={{ width: axis.height, marginLeft: ROW_INSET, marginRight: ROW_INSET }}
        >
          {allDay.length > 0 && (
            <Tappable
              aria-hidden
              tabIndex={-1}
              onPress={toggle}
              className="flex-row flex-wrap gap-1 active:opacity-60"
            >
              {allDay.map(({ id, title }) => (
                <Tag key={id} icon="sunny-outline" label={title} colour={member.colour} />
              ))}
            </Tappable>
          )}
          <Track
            view={view}
            day={day}
            axis={axis}
            now={drain.date === dateAt(view.zone, now) ? now : null}
            onOpen={open}
            onUnfold={toggle}
          />
        </Box>
      </Box>
      {unfolded && <DayList view={view} day={day} onOpen={open} />}
    </Box>
  );
});
