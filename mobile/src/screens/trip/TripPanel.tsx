import { mayChangeSource, choiceEdit } from '@family-calendar/shared/places';
import { profileOf } from '@family-calendar/shared/rows';
import { commitmentOf, type Item, type Trip } from '@family-calendar/shared/schedule';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner, ItemRow, RowGroup, showProblem } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { formatTime } from '../../lib/format';
import { MODES, wordsOfLength, wordsOfOrigin, wordsOfShortage } from '../travel/travelWords';
import { TripFixes } from '../travel/TripFixes';
import { UnknownPlaceRows } from './UnknownPlaceRows';

function ShortTrip({ trip, isMine }: { trip: Trip | null; isMine: boolean }): ReactElement | null {
  if (!trip || trip.shortMin === 0) return null;
  const title = `The trip ${trip.leg === 'home' ? 'home' : 'there'} is ${trip.shortMin} min short`;
  return (
    <>
      <Banner
        tone="warning"
        title={title}
        message={isMine ? wordsOfShortage(trip) : `It needs ${trip.minutes} min.`}
      />
      <TripFixes trip={trip} />
    </>
  );
}

export function TripPanel({ item }: { item: Item }): ReactElement | null {
  const navigation = useNavigation();
  const view = useHousehold();
  const save = useSave();
  const commitment = useMemo(() => item.stop && commitmentOf(view, item), [view, item]);
  if (!commitment) return null;

  const { rows, zone, me, isPro } = view;
  const { tripThere, tripHome, homeBy } = commitment;
  const isMine = item.ref.memberId === me.id;
  const mayChange = isMine && (isPro || mayChangeSource(rows, me, item));
  const change = mayChange ? () => navigation.navigate('TripEditor', item.ref) : undefined;
  const { listeningUrl } = profileOf(rows, me.id);
  const listen = (): void =>
    listeningUrl
      ? void Linking.openURL(listeningUrl).catch(showProblem)
      : navigation.navigate('NudgeSettings');
  return (
    <>
      <ShortTrip trip={tripThere} isMine={isMine} />
      <ShortTrip trip={tripHome} isMine={isMine} />
      <RowGroup title="Listening time">
        {tripThere ? (
          <ItemRow
            icon={MODES[tripThere.mode].icon}
            title={`Leave by ${formatTime(zone, tripThere.start)}`}
            subtitle={`${wordsOfOrigin(tripThere.from)} · ${wordsOfLength(tripThere)}`}
            onPress={change}
          />
        ) : (
          <ItemRow icon="location-outline" title="No trip before this" onPress={change} />
        )}
        {item.leavesAt < item.end && (
          <ItemRow
            icon="exit-outline"
            title={`Leaving early, at ${formatTime(zone, item.leavesAt)}`}
            value={isMine && isPro ? 'Stay instead' : undefined}
            onPress={
              isMine && isPro
                ? () =>
                    void save([choiceEdit(rows, item.ref, { leaveEarlyMin: null })], {
                      undoMessage: 'Staying to the end',
                    })
                : undefined
            }
          />
        )}
        {homeBy !== null && (
          <ItemRow
            icon="home-outline"
            title={`Home by ${formatTime(zone, homeBy)}`}
            subtitle={tripHome ? wordsOfLength(tripHome) : 'After the later stops'}
          />
        )}
        {isMine && tripThere && (
          <ItemRow
            icon="headset-outline"
            tone="accent"
            title={listeningUrl ? 'Open your listening link' : 'Add a podcast or playlist'}
            onPress={listen}
          />
        )}
      </RowGroup>
      {isMine && <UnknownPlaceRows item={item} />}
    </>
  );
}
