export { rankedSlots, slotsByTime, type SearchOptions } from './candidates';
export { diaryOf, type Diary, type DiaryDay } from './diary';
export { latestEndOf } from './inquiry';
export { findSlots, findSlotsIn } from './pick';
export type { Blocker, Slot, SlotFacts, SlotOptions } from './types';
export { checkSlot, checkSlotIn } from './validity';
