import type { DutyKind, HiddenStop, ItemRef, Row, TripMode } from '../model';
import type { Instant, LocalDate, Span } from '../time';

/** Where an event or task takes place, as stored. */
export interface Whereabouts {
  location: string | null;
  placeId: string | null;
  travelMin: number | null;
  hiddenStop: HiddenStop | null;
}

/** One date of an event, with that date's changes and its calendar's settings applied. */
export interface Occurrence extends Span, Whereabouts {
  event: Row<'event'>;
  occurrenceKey: string;
  /** Set when it is all-day; `endDate` is exclusive. */
  dates: { startDate: LocalDate; endDate: LocalDate } | null;
  title: string;
  drainScore: number;
  /** False for a context event, and for an all-day one that is not busy. */
  blocking: boolean;
  context: boolean;
  /** Its calendar's locations need no travel. */
  noTravel: boolean;
  /** The owner, then the other attendees. */
  memberIds: readonly string[];
}

export type TripRoute = NonNullable<Row<'tripChoice'>['route']>;

/** A place that one member has to get to for one item. */
export interface Stop {
  /** The same for two stops at one place. */
  key: string;
  /** Null when the viewer may not read it. */
  name: string | null;
  place: Row<'place'> | null;
  /** Minutes between here and home, without the time to park. */
  homeMin: number;
  guess: boolean;
  /** The item's own minutes, or the member's for the trip to it. They are used as they are. */
  ownMin: number | null;
  parkMin: number;
  mode: TripMode;
  route: TripRoute;
}

export interface ItemDuty {
  kind: DutyKind;
  row: Row<'duty'>;
  state: 'asked' | 'agreed';
  /** It was agreed, and is asked again because its event has moved onto something else. */
  movedIntoClash: boolean;
}

interface ItemBase extends Span {
  id: string;
  ref: ItemRef;
  title: string;
  allDay: boolean;
  location: string | null;
  blocking: boolean;
  redacted: boolean;
  done: boolean;
  /** Null when it needs no travel, and always for a child. */
  stop: Stop | null;
  atHome: boolean;
  /** Its end, or earlier when the member has chosen to leave early. */
  leavesAt: Instant;
}

export interface EventItem extends ItemBase {
  kind: 'event';
  occurrence: Occurrence;
  duty: null;
  task: null;
  block: null;
}

export interface DutyItem extends ItemBase {
  kind: 'duty';
  occurrence: Occurrence;
  duty: ItemDuty;
  task: null;
  block: null;
}

export interface TaskItem extends ItemBase {
  kind: 'task';
  occurrence: null;
  duty: null;
  task: Row<'task'>;
  block: Row<'block'>;
}

/** Something on one member's day. */
export type Item = EventItem | DutyItem | TaskItem;

/** The two items that leave a trip too little time. */
export interface Squeeze {
  before: Item;
  after: Item;
  availableMin: number;
}

/** Never of zero length, and never shortened to fit. */
export interface Trip extends Span {
  /** From home, from another stop, or back home. */
  leg: 'there' | 'onward' | 'home';
  /** The item that it leads to, or that the trip home sets out from. */
  item: Item;
  /** Null is home. */
  from: Stop | null;
  to: Stop | null;
  minutes: number;
  guess: boolean;
  mode: TripMode;
  /** 0 when it fits. */
  shortMin: number;
  squeeze: Squeeze | null;
}

/** Time out of the house between two stops. */
export interface Wait extends Span {
  at: Stop;
  next: Item;
}

export interface Travel {
  trips: Trip[];
  waits: Wait[];
}

/** A timed blocking item, from the start of its trip to the end of its trip home. */
export interface Commitment extends Span {
  item: Item;
  /** One buffer before its start, or when the commitment before it ends if that is later. */
  getReadyAt: Instant;
  leaveBy: Instant | null;
  /** When the outing that it is part of ends. */
  homeBy: Instant | null;
  tripThere: Trip | null;
  tripHome: Trip | null;
}

/** All that overlaps a span of one member's time. Each list is in order of start. */
export interface Agenda extends Travel {
  /** Context and all-day events included. */
  items: Item[];
  commitments: Commitment[];
  buffers: Span[];
  /** Where one commitment runs straight into the next. */
  noBreather: Instant[];
}
