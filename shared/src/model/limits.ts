export const TEXT_LIMITS = {
  name: 80,
  title: 300,
  location: 300,
  notes: 4000,
  link: 2000,
  request: 2000,
} as const;
export const ESTIMATE_MIN = { least: 5, most: 480, usual: 30 } as const;
export const TRAVEL_MIN = { most: 480, guess: 15 } as const;
/** An event's drain until the user, or its calendar, gives another. */
export const USUAL_DRAIN = 1;
