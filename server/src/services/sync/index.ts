export { eraseHousehold, eraseMember } from './erase';
export { serveHints } from './hints';
export { householdHasPro, lockHousehold, readLiveRows, rowsSeenBy } from './householdData';
export { writeAsServer } from './serverWrites';
