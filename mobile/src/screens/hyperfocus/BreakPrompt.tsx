import { useEffect } from 'react';
import { askToChoose } from '../../components';
import { formatDuration } from '../../lib/format';
import { watchForHyperfocus } from '../../lib/hyperfocus/activity';

function suggestBreak(minutes: number): void {
  void askToChoose({
    title: 'Time for a break?',
    message: `You’ve been here for ${formatDuration(minutes)}. Stretch, get some water, look out of a window. It will all be here after.`,
    options: [],
    cancelLabel: 'OK',
  });
}

export function BreakPrompt(): null {
  useEffect(() => watchForHyperfocus(suggestBreak), []);
  return null;
}
