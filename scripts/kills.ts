// npx tsx scripts/kills.ts                              on SQLite
// node scripts/postgres.mjs npx tsx scripts/kills.ts    on PostgreSQL
import { killUnderLoad } from '../server/src/test/killUnderLoad';

const KILLS = 50;

const acknowledged = await killUnderLoad(KILLS);
const engine = process.env.TEST_DATABASE_URL ? 'PostgreSQL' : 'SQLite';
console.log(`${engine}: ${KILLS} kills under load, ${acknowledged} acknowledged changes, none lost.`);
