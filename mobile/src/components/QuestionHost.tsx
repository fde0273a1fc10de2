import type { ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { askInSystemAlert, type Question } from '../platform/dialogs';
import { ThemeScope } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { createSlot } from './createSlot';
import { Box } from './primitives';

const asked = createSlot<{ question: Question; answer: (index: number | null) => void }>();

interface Choice<Value> {
  title: string;
  message?: string;
  options: { value: Value; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

interface Confirmation extends Omit<Choice<true>, 'options'> {
  confirmLabel: string;
  destructive?: boolean;
}

function askInApp(question: Question): Promise<number | null> {
  asked.get()?.answer(null);
  return new Promise((resolve) => {
    const answer = (index: number | null): void => {
      asked.set(null);
      resolve(index);
    };
    asked.set({ question, answer });
  });
}

/** Asks for one of a few answers. Null means cancelled. */
export async function askToChoose<Value>({
  options,
  cancelLabel = 'Cancel',
  ...words
}: Choice<Value>): Promise<Value | null> {
  const question = { ...words, answers: options, cancelLabel };
  const index = await (askInSystemAlert(question) ?? askInApp(question));
  return index === null ? null : (options[index]?.value ?? null);
}

export async function askToConfirm({ confirmLabel, destructive, ...words }: Confirmation): Promise<boolean> {
  return (
    (await askToChoose({ ...words, options: [{ value: true, label: confirmLabel, destructive }] })) ?? false
  );
}

/** Draws the questions that the system's alert cannot. Mounted once, at the root. */
export function QuestionHost(): ReactElement | null {
  const open = asked.useContent();
  if (!open) return null;
  const { question, answer } = open;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => answer(null)}
    >
      <ThemeScope>
        <Box className="flex-1 items-center justify-center bg-scrim/60 p-6">
          <Box className="max-h-full w-full max-w-sm rounded-2xl border border-rim bg-card">
            <ScrollView contentContainerClassName="gap-2 p-4">
              <AppText role="heading" aria-level={2} variant="heading" className="pt-1 text-center">
                {question.title}
              </AppText>
              {question.message ? (
                <AppText variant="plain" tone="muted" className="text-center">
                  {question.message}
                </AppText>
              ) : null}
              <Box className="gap-2 pt-2">
                {question.answers.map(({ label, destructive }, index) => (
                  <ActionButton
                    key={index}
                    label={label}
                    kind={destructive ? 'danger' : question.answers.length > 1 ? 'soft' : 'filled'}
                    onPress={() => answer(index)}
                  />
                ))}
                <ActionButton label={question.cancelLabel} kind="outlined" onPress={() => answer(null)} />
              </Box>
            </ScrollView>
          </Box>
        </Box>
      </ThemeScope>
    </Modal>
  );
}
