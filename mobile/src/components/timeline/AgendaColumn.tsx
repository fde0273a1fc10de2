import { memo, type ReactElement } from 'react';
import { AppText } from '../AppText';
import { Box } from '../primitives';
import type { Piece, PlacedAgenda } from './dayLayout';
import { ItemBlock, type PieceProps } from './ItemBlock';
import { TripBand } from './TripBand';

const ROOM_FOR_LABEL = 13;

interface Props extends Omit<PieceProps, 'piece' | 'onOpen'> {
  layout: PlacedAgenda;
  onOpen?: (layout: PlacedAgenda, piece: Piece) => void;
}

function Backdrop({
  layout: { waits, buffers },
  narrow,
}: {
  layout: PlacedAgenda;
  narrow: boolean;
}): ReactElement {
  const label = (height: number, words: string): ReactElement | null =>
    narrow || height < ROOM_FOR_LABEL ? null : (
      <AppText variant="tiny" tone="muted" fixed numberOfLines={1} className="font-medium">
        {words}
      </AppText>
    );
  return (
    <>
      {waits.map(({ top, height, wait }, index) => (
        <Box
          key={index}
          pointerEvents="none"
          className="absolute inset-x-0 justify-center rounded-md bg-well px-2"
          style={{ top, height }}
        >
          {label(height, wait.at.name ? `Out of the house · near ${wait.at.name}` : 'Out of the house')}
        </Box>
      ))}
      {!narrow &&
        buffers.map(({ byTrip, ...extent }, index) => (
          <Box
            key={index}
            pointerEvents="none"
            className="absolute inset-x-0 items-end justify-center rounded-md border border-dashed border-rim px-2"
            style={extent}
          >
            {!byTrip && label(extent.height, 'Buffer')}
          </Box>
        ))}
    </>
  );
}

/** One day of one member: waits and buffers behind, then blocks and trips, then the "no breather" marks. */
export const AgendaColumn = memo(function AgendaColumn({
  view,
  layout,
  narrowDay,
  onOpen,
}: Props): ReactElement {
  const narrow = narrowDay !== undefined;
  const shared = { view, narrowDay, onOpen: onOpen && ((piece: Piece) => onOpen(layout, piece)) };
  return (
    <Box className="flex-1 web:isolate">
      <Backdrop layout={layout} narrow={narrow} />
      {/* Keyed by position, so that another day reuses these views instead of making new ones. */}
      {layout.pieces.map((piece, index) =>
        piece.trip ? (
          <TripBand key={index} piece={piece} trip={piece.trip} {...shared} />
        ) : (
          <ItemBlock key={index} piece={piece} {...shared} />
        ),
      )}
      {!narrow &&
        layout.joins.map((top, index) => (
          <Box
            key={index}
            pointerEvents="none"
            className="absolute right-2 h-4 justify-center rounded-full bg-warning-soft px-1.5"
            style={{ top: top - 8 }}
          >
            <AppText variant="tiny" tone="warning" fixed>
              No breather
            </AppText>
          </Box>
        ))}
    </Box>
  );
});
