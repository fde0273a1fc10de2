export { AgendaColumn } from './AgendaColumn';
export {
  blockAt,
  blockExtent,
  itemsUnderThumb,
  layOutAgenda,
  type Piece,
  type PlacedAgenda,
} from './dayLayout';
export { HourRules, LABELS_WIDTH } from './HourRules';
export { colourOfItem, spokenItem } from './itemLook';
export { lanesOf, shareWidth } from './lanes';
export { elapsedScale, hourMarksOf, toQuarterHour, wallScale, type HourMark, type TimeScale } from './scale';
