import { RECORDING_LIMITS } from '@family-calendar/shared/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { transcribeRecording } from '../../api/ai';
import { useMicrophone } from '../../platform/audio';
import { vibrate } from '../../platform/haptics';
import { appStore } from '../../store/appStore';

/** A press that ends sooner is a tap, which leaves the microphone on until the next one. */
const LEAST_HOLD_MS = 600;
/** Stops short of the server's limit, since a timer can run late. */
const LONGEST_MS = (RECORDING_LIMITS.seconds - 1) * 1000;

type Phase = 'idle' | 'starting' | 'held' | 'listening' | 'writing';

export interface Dictation {
  phase: Phase;
  denied: boolean;
  problem: string | null;
  /** Starts, or stops if it is listening. */
  press(): void;
  release(): void;
}

export function useSpokenWords(onWords: (words: string) => void): Dictation {
  const microphone = useMicrophone();
  const [phase, setPhase] = useState<Phase>('idle');
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const isDown = useRef(false);
  const startedAt = useRef(0);

  function fail(error: unknown): void {
    setProblem(error instanceof Error ? error.message : 'That did not work. Try again, or type instead.');
    setPhase('idle');
  }

  async function start(): Promise<void> {
    setPhase('starting');
    setProblem(null);
    // No microphone, or one that another app holds, leaves the same way forward as a refusal.
    const started = await microphone.start().catch(() => false);
    startedAt.current = Date.now();
    setDenied(!started);
    setPhase(!started ? 'idle' : isDown.current ? 'held' : 'listening');
    if (started) vibrate('lift');
  }

  async function finish(): Promise<void> {
    setPhase('writing');
    onWords(await microphone.finish((recording) => transcribeRecording(appStore.api, recording)));
    setPhase('idle');
  }

  const isOn = phase === 'held' || phase === 'listening';
  const onTimeUp = useEffectEvent(() => void finish().catch(fail));
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(() => onTimeUp(), LONGEST_MS);
    return () => clearTimeout(timer);
  }, [isOn]);

  return {
    phase,
    denied,
    problem,
    press() {
      isDown.current = true;
      if (phase === 'idle') void start();
      else if (isOn) finish().catch(fail);
    },
    release() {
      isDown.current = false;
      if (phase !== 'held') return;
      if (Date.now() - startedAt.current < LEAST_HOLD_MS) setPhase('listening');
      else finish().catch(fail);
    },
  };
}
