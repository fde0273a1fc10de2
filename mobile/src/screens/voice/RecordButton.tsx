import { useRef, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText, Box, Icon, Spinner } from '../../components';
import type { Dictation } from './useSpokenWords';

const STATUS: Record<Dictation['phase'], string> = {
  idle: 'Hold to speak, or tap to start',
  starting: 'Opening the microphone…',
  held: 'Listening. Let go to finish',
  listening: 'Listening. Tap to finish',
  writing: 'Writing it down…',
};

interface Props {
  dictation: Dictation;
  disabled: boolean;
  /** Once there are words, going on is the main action. */
  quiet: boolean;
}

export function RecordButton({ dictation, disabled, quiet }: Props): ReactElement {
  const { phase, press, release } = dictation;
  const isOn = phase === 'held' || phase === 'listening';
  const filled = isOn || !quiet;
  const tone = filled ? 'on-accent' : 'accent';
  // A screen reader's activation is a press with no press-in before it.
  const wentDown = useRef(false);
  const goDown = (): void => {
    wentDown.current = true;
    press();
  };
  const activate = (): void => {
    if (!wentDown.current) {
      press();
      release();
    }
    wentDown.current = false;
  };
  return (
    <Box className="items-center gap-1 pb-1">
      <Pressable
        role="button"
        aria-label={isOn ? 'Stop recording' : 'Record'}
        aria-busy={phase === 'writing'}
        disabled={disabled && !isOn}
        pressRetentionOffset={120}
        onPressIn={goDown}
        onPressOut={release}
        onPress={activate}
        className={`rounded-full p-3 active:opacity-80 web:touch-none web:select-none ${isOn ? 'bg-accent-soft' : ''} ${disabled ? 'opacity-40' : ''}`}
      >
        <Box
          className={`h-20 w-20 items-center justify-center rounded-full ${filled ? 'bg-accent' : 'bg-accent-soft'}`}
        >
          {phase === 'writing' ? (
            <Spinner tone={tone} />
          ) : (
            <Icon name={isOn ? 'stop' : 'mic'} tone={tone} size={34} />
          )}
        </Box>
      </Pressable>
      <AppText aria-live="polite" variant="row" tone={isOn ? 'accent' : 'muted'} className="text-center">
        {phase === 'idle' && quiet ? 'Hold to add more' : STATUS[phase]}
      </AppText>
    </Box>
  );
}
