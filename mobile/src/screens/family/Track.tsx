import type { MemberDay } from '@family-calendar/shared/family';
import { childrenAt, type Item } from '@family-calendar/shared/schedule';
import type { Instant } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { AppText, Box, Tappable, type PlainStyle } from '../../components';
import { colourOfItem } from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { THUMB, tintOf, usePalette, useScheme } from '../../theme';
import type { Axis } from './axis';
import { dutyAtEnd, shortTitle, spokenInFamily } from './familyWords';
import { PIN_SIZE, pinOfDuty, Pins, type Pin } from './Pins';
import { layOutTrack, type Place } from './trackLayout';

const LANE_HEIGHT = 32;
const LANE_STEP = LANE_HEIGHT + 3;
const BAND_HEIGHT = 6;

interface Props {
  view: MyHousehold;
  day: MemberDay;
  axis: Axis;
  /** Null on another day. */
  now: Instant | null;
  onOpen: (item: Item) => void;
  onUnfold: () => void;
}

/** One member's timed items and trips along the shared axis. */
export function Track({ view, day, axis, now, onOpen, onUnfold }: Props): ReactElement {
  const scheme = useScheme();
  const palette = usePalette();
  const { lanes, bars, handovers, bands, captions, leftOut } = layOutTrack(day, axis, now);
  const laneStep = LANE_STEP + (day.covers.size > 0 ? PIN_SIZE / 4 : 0);
  const height = (lanes - 1) * laneStep + LANE_HEIGHT;
  const boxAt = ({ lane, left, width }: Place): PlainStyle => ({
    position: 'absolute',
    top: lane * laneStep,
    height: LANE_HEIGHT,
    left,
    width,
  });
  const ruleAt = (left: number, width: number, backgroundColor: string): PlainStyle => ({
    position: 'absolute',
    height,
    left,
    width,
    backgroundColor,
  });
  const childrenOf = ({ occurrence, duty }: Item): Pin[] =>
    (occurrence ? childrenAt(view.rows, occurrence) : []).map(({ displayName, colour }) => ({
      name: displayName,
      colour,
      asked: duty?.state === 'asked',
    }));

  return (
    <Box style={{ width: axis.height }}>
      <Box className="web:isolate" style={{ height }}>
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={onUnfold}
          className="absolute inset-0 rounded-lg bg-page active:opacity-60 web:-z-10"
        >
          {axis.marks.map(({ top }) => top > 0 && <Box key={top} style={ruleAt(top, 1, palette.line)} />)}
          {bands.map(({ trip, ...place }, index) => (
            <Box
              key={index}
              style={{
                ...boxAt(place),
                height: BAND_HEIGHT,
                marginTop: (LANE_HEIGHT - BAND_HEIGHT) / 2,
                backgroundColor:
                  trip.shortMin > 0 ? palette.warning : tintOf(day.member.colour, scheme).faintBar,
              }}
            />
          ))}
        </Tappable>
        {bars.map(({ item, ...place }) => {
          const tint = tintOf(colourOfItem(view, item), scheme);
          const isButton = place.width >= THUMB;
          const look: PlainStyle = item.blocking
            ? {
                backgroundColor: isButton ? tint.fill : tint.faintBar,
                borderLeftWidth: 3,
                borderColor: tint.solid,
              }
            : { backgroundColor: tint.faint, borderWidth: 1, borderColor: tint.faintBar };
          const style = { ...boxAt(place), ...look, borderRadius: isButton ? 6 : 3 };
          if (!isButton) return <Box key={item.id} pointerEvents="none" style={style} />;
          return (
            <Tappable
              key={item.id}
              role="button"
              aria-label={spokenInFamily(view, day, item)}
              hitSlop={lanes === 1 ? { top: 6, bottom: 6 } : undefined}
              onPress={() => onOpen(item)}
              className="justify-center pl-1.5 pr-0.5 active:opacity-60"
              style={style}
            >
              <AppText variant="small" colour={tint.text} fixed numberOfLines={1}>
                {shortTitle(item)}
              </AppText>
            </Tappable>
          );
        })}
        <Box aria-hidden className="absolute inset-0" pointerEvents="none">
          {now !== null && (
            <Box
              testID="now-line"
              style={{ ...ruleAt(axis.topOf(now) - 1, 2, palette.accent), top: -3, height: height + 6 }}
            />
          )}
          {handovers.map(({ items, ...place }) => (
            <Box key={place.left} style={boxAt(place)}>
              <Box className="flex-1 rounded-full" style={{ backgroundColor: day.member.colour }} />
              <Pins pins={items.flatMap(childrenOf)} centre={place.width / 2} top={0} />
            </Box>
          ))}
          {bars.flatMap(({ item, lane, left, width }) => {
            const cover = day.covers.get(item.id);
            const reach = Math.max(width, PIN_SIZE - 4) / 2;
            return (['take', 'collect'] as const).map((end) => {
              const isOnAxis = end === 'take' ? item.start >= axis.span.start : item.end <= axis.span.end;
              const duty = cover && isOnAxis ? dutyAtEnd(cover, end) : null;
              const centre = left + width / 2 + (end === 'take' ? -reach : reach);
              return (
                duty && (
                  <Pins
                    key={item.id + end}
                    pins={[pinOfDuty(view.rows, duty)]}
                    centre={centre}
                    top={lane * laneStep}
                  />
                )
              );
            });
          })}
        </Box>
      </Box>
      {captions.length > 0 && (
        <Box aria-hidden className="-mb-1.5 mt-0.5 h-4">
          {captions.map(({ item, left, width, flushRight }) => (
            <AppText
              key={item.id}
              variant="caption"
              colour={tintOf(colourOfItem(view, item), scheme).text}
              fixed
              numberOfLines={1}
              className={`absolute ${flushRight ? 'text-right' : 'pr-1'}`}
              style={{ left, width }}
            >
              {shortTitle(item)}
            </AppText>
          ))}
        </Box>
      )}
      {leftOut > 0 && (
        <AppText variant="caption" tone="muted" className="pt-1 text-right">
          {`${leftOut} more in the list`}
        </AppText>
      )}
    </Box>
  );
}
