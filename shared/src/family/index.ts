export { familyDay, hoursWorthShowing, type MemberDay } from './familyDay';
export { presenceAt, type Presence } from './presence';
export { tomorrowFrom, type Outing, type Tomorrow } from './tomorrow';
