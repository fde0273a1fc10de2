import type { Trip } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { usePalette, useTint } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../primitives';
import type { PieceProps } from './ItemBlock';
import { boxOf, colourOfItem, wordsOfTrip } from './itemLook';

const ROOM_FOR_LABEL = 11;

export function TripBand({
  view,
  piece,
  trip,
  narrowDay,
  onOpen,
}: PieceProps & { trip: Trip }): ReactElement {
  const palette = usePalette();
  const tint = useTint(colourOfItem(view, trip.item));
  const isShort = trip.shortMin > 0;
  const colour = isShort ? palette.warning : tint.text;
  const words = wordsOfTrip(view.zone, trip);
  const hasRoom = piece.height >= ROOM_FOR_LABEL;
  const ground = isShort
    ? { backgroundColor: palette['warning-soft'], borderLeftColor: palette.warning }
    : { backgroundColor: tint.faint, borderLeftColor: tint.faintBar };
  return (
    // A band is too thin to be a control of its own: it widens the target of its item's block.
    <Tappable
      role="img"
      aria-label={words}
      accessible
      tabIndex={-1}
      onPress={() => onOpen?.(piece)}
      className={`absolute flex-row items-center gap-1 overflow-hidden border-r border-r-page ${trip.leg === 'home' ? 'rounded-b-md' : 'rounded-t-md'} ${narrowDay ? 'justify-center border-l-2' : 'border-l-[3px] px-1.5'}`}
      style={{ ...boxOf(piece), ...ground }}
    >
      {hasRoom && <Icon name={isShort ? 'alert-circle' : 'headset'} size={10} colour={colour} />}
      {hasRoom && !narrowDay && (
        <AppText variant="tiny" fixed colour={colour} numberOfLines={1} className="shrink leading-3">
          {words}
        </AppText>
      )}
    </Tappable>
  );
}
