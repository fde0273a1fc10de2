import { Alert, Platform } from 'react-native';

export interface Question {
  title: string;
  message?: string;
  answers: { label: string; destructive?: boolean }[];
  cancelLabel: string;
}

/** Android's alert has three buttons, and Cancel takes one. */
const ANDROID_ANSWERS = 2;

/** Asks in the system's alert, giving the answer's index or null. Returns undefined when it cannot. */
export function askInSystemAlert(question: Question): Promise<number | null> | undefined {
  if (Platform.OS === 'android' && question.answers.length > ANDROID_ANSWERS) return undefined;
  return new Promise((resolve) => {
    const cancel = (): void => resolve(null);
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: 'cancel', onPress: cancel },
        ...question.answers.map(({ label, destructive }, index) => ({
          text: label,
          style: destructive ? ('destructive' as const) : ('default' as const),
          onPress: () => resolve(index),
        })),
      ],
      { cancelable: true, onDismiss: cancel },
    );
  });
}

/** Asks before the whole app is closed, which only a browser tab can do. Returns the way to stop. */
export function guardClosing(): () => void {
  return () => undefined;
}
