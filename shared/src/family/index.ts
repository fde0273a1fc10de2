export { familyDay, hoursWorthShowing, type MemberDay } from './familyDay';
export { presenceAt, type Presence } from './presence';
export { tomorrowFrom, type Tomorrow } from './tomorrow';
