import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Pressable, TextInput } from 'react-native';
import { AppText, Box, ErrorText, Icon, IconButton } from '../../components';
import { LARGEST_TEXT_SCALE } from '../../components/AppText';
import { usePalette } from '../../theme';
import type { StepsForm } from './stepsForm';

interface Props {
  control: Control<StepsForm>;
  index: number;
  isDone: boolean;
  startDrag?: () => void;
  onOptions: () => void;
}

export function StepRow({ control, index, isDone, startDrag, onOptions }: Props): ReactElement {
  const palette = usePalette();
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState: { error: titleError },
  } = useController({ control, name: `steps.${index}.title` });
  const {
    field: { ref: minutesRef, value: minutes, onChange: setMinutes },
    fieldState: { error: minutesError },
  } = useController({ control, name: `steps.${index}.estimateMin` });
  const name = `step ${index + 1}`;
  return (
    <Box className="rounded-xl border border-line bg-card py-1">
      <Box className="flex-row items-center">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={startDrag}
          delayLongPress={150}
          className={`min-h-11 items-center justify-center self-stretch ${startDrag ? 'w-11' : 'w-9 web:cursor-default'}`}
        >
          {isDone ? (
            <Box role="img" aria-label="Done">
              <Icon name="checkmark-circle" tone="success" />
            </Box>
          ) : (
            <AppText variant="label" tone="muted" fixed>
              {index + 1}
            </AppText>
          )}
          {startDrag && <Icon name="reorder-two" size={16} />}
        </Pressable>
        <TextInput
          ref={titleRef}
          aria-label={`Title of ${name}`}
          aria-invalid={Boolean(titleError)}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          value={title}
          onChangeText={(text) => setTitle(text.replace(/\n/g, ' '))}
          placeholder="One small thing"
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          className="mr-2 min-h-11 min-w-0 flex-1 py-3 text-row text-ink web:[field-sizing:content]"
        />
        <TextInput
          ref={minutesRef}
          aria-label={`Minutes for ${name}`}
          aria-invalid={Boolean(minutesError)}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={4}
          value={minutes ? String(minutes) : ''}
          onChangeText={(text) => /^\d*$/.test(text) && setMinutes(Number(text))}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          className="min-h-11 w-12 rounded-lg bg-well px-0 text-center text-base text-ink"
        />
        <AppText variant="note" className="pl-1.5">
          min
        </AppText>
        <IconButton
          icon="ellipsis-vertical"
          label={`Move or delete ${name}`}
          tone="muted"
          onPress={onOptions}
        />
      </Box>
      <ErrorText className="px-3.5 pb-1.5">{(titleError ?? minutesError)?.message}</ErrorText>
    </Box>
  );
}
