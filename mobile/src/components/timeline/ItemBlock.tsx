import type { HouseholdView } from '@family-calendar/shared/rows';
import { jointTitle } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { formatTime, formatTimeRange } from '../../lib/format';
import { THUMB, usePalette, useTint } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Box, Tappable } from '../primitives';
import type { Piece } from './dayLayout';
import { boxOf, colourOfItem, iconOfItem, spokenItem, stateOfItem } from './itemLook';

/** The heights at which a block has room for more lines. */
const ROOM_FOR = { time: 38, place: 54, secondTitleLine: 76 };
const NARROW_LINE = 13;

export interface PieceProps {
  view: HouseholdView;
  piece: Piece;
  /** For one of several columns side by side: the name of its day. */
  narrowDay?: string;
  onOpen?: (piece: Piece) => void;
}

export function ItemBlock({ view, piece, narrowDay, onOpen }: PieceProps): ReactElement {
  const { item, height } = piece;
  const palette = usePalette();
  const tint = useTint(colourOfItem(view, item));
  const isContext = item.occurrence?.context === true;
  const colour = isContext || item.done ? palette.muted : tint.text;
  const title = jointTitle(view.rows, item, piece.others);
  const icon = iconOfItem(item);
  const state = item.kind === 'task' ? null : stateOfItem(item);
  const struck = item.done ? 'line-through' : '';
  const ground = isContext
    ? { backgroundColor: palette.card, borderLeftColor: palette.rim }
    : {
        backgroundColor: item.done ? tint.faint : tint.fill,
        borderLeftColor: item.done ? tint.faintBar : tint.solid,
      };

  const content = narrowDay ? (
    <AppText
      variant="tiny"
      fixed
      colour={colour}
      // Cut at a whole line, with no ellipsis: it would take half of the few letters that fit.
      style={{ maxHeight: NARROW_LINE * Math.floor((height - 3) / NARROW_LINE) }}
      className={`overflow-hidden leading-[13px] web:!break-normal ${struck}`}
    >
      {title}
    </AppText>
  ) : (
    <>
      <Box className="flex-row gap-1.5">
        {icon && <Icon name={icon} size={14} colour={colour} />}
        <AppText
          variant="label"
          fixed
          colour={colour}
          numberOfLines={height < ROOM_FOR.secondTitleLine ? 1 : 2}
          className={`shrink leading-4 ${struck}`}
        >
          {title}
        </AppText>
        {height < ROOM_FOR.time && piece.width === 1 && (
          <AppText variant="caption" fixed colour={colour} className="leading-4">
            {formatTime(view.zone, item.start)}
          </AppText>
        )}
      </Box>
      {height >= ROOM_FOR.time && (
        <AppText variant="caption" fixed colour={colour} numberOfLines={1}>
          {formatTimeRange(view.zone, item) + (state ? ` · ${state}` : '')}
        </AppText>
      )}
      {height >= ROOM_FOR.place && item.location ? (
        <AppText variant="caption" fixed colour={colour} numberOfLines={1}>
          {item.location}
        </AppText>
      ) : null}
    </>
  );

  const reach = Math.max(0, (THUMB - height) / 2);
  // The page-coloured edges are the gaps between neighbours.
  // A short block's one line fits, and clipping would cut off its reach.
  const frame = `absolute ${reach > 0 ? '' : 'overflow-hidden'} border-b border-r border-b-page border-r-page ${narrowDay ? 'rounded border-l-2 pl-0.5 pt-0.5' : 'rounded-lg border-l-[3px] px-1.5 pt-1'}`;
  if (!onOpen)
    return (
      <Box className={frame} style={{ ...boxOf(piece), ...ground }}>
        {content}
      </Box>
    );
  return (
    <Tappable
      role="button"
      aria-label={spokenItem(view.zone, item, title) + (narrowDay ? `, ${narrowDay}` : '')}
      hitSlop={reach > 0 ? { top: reach, bottom: reach } : undefined}
      onPress={() => onOpen(piece)}
      className={`${frame} active:opacity-70`}
      style={{ ...boxOf(piece), ...ground }}
    >
      {content}
    </Tappable>
  );
}
