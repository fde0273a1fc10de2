import { BreakPrompt } from '../../screens/hyperfocus/BreakPrompt';
import type { Area } from '../area';

export const hyperfocusArea: Area = { background: () => BreakPrompt };
