import { MOST_ITEM_TITLES, parseRequest } from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { parseOnServer } from '../../api/ai';
import { NEEDS_A_CONNECTION } from '../../api/callError';
import {
  ActionButton,
  AppText,
  Banner,
  FormText,
  Page,
  showProblem,
  showToast,
  useUnsavedGuard,
} from '../../components';
import { useSyncStatus } from '../../hooks';
import { appStore } from '../../store/appStore';
import type { ScreenProps } from '../routeTypes';
import { useReadingContext } from '../suggest/useReadingContext';
import { RecordButton } from './RecordButton';
import { useSpokenWords } from './useSpokenWords';

const spokenRequest = parseRequest.pick({ text: true });

export function VoiceScreen({ navigation }: ScreenProps<'Voice'>): ReactElement {
  const { online } = useSyncStatus();
  const { control, handleSubmit, getValues, setValue, setFocus } = useForm({
    resolver: zodResolver(spokenRequest),
    defaultValues: { text: '' },
  });
  const { isSubmitting } = useFormState({ control });
  const hasWords = useWatch({ control, name: 'text' }).trim() !== '';
  const context = useReadingContext();
  const release = useUnsavedGuard(hasWords);
  const dictation = useSpokenWords((words) => setValue('text', `${getValues('text')} ${words}`.trim()));
  const { denied, problem, phase } = dictation;

  useEffect(() => {
    if (denied) setFocus('text');
  }, [denied, setFocus]);

  const goOn = handleSubmit(async ({ text }) => {
    const itemTitles = context.itemTitles.slice(0, MOST_ITEM_TITLES);
    // With no connection the app's own reader takes over, on the screen that it serves.
    const drafts = online ? await parseOnServer(appStore.api, { text, itemTitles }).catch(() => []) : null;
    if (!navigation.isFocused()) return;
    release();
    if (drafts === null || drafts.length > 1) return navigation.replace('Suggest', { text });
    if (drafts.length === 0) showToast('That could not be read. Your words are kept.');
    navigation.replace('TaskEditor', { draft: drafts[0], text });
  });

  return (
    <Page
      footer={
        <>
          <RecordButton dictation={dictation} disabled={!online || isSubmitting} quiet={hasWords} />
          <ActionButton
            label="Continue"
            kind={hasWords ? 'filled' : 'outlined'}
            busy={isSubmitting}
            disabled={!hasWords || phase !== 'idle'}
            onPress={() => goOn().catch(showProblem)}
          />
        </>
      }
    >
      {!online && (
        <Banner
          tone="muted"
          icon="cloud-offline-outline"
          title={NEEDS_A_CONNECTION}
          message="You can still type it."
        />
      )}
      {online && denied && (
        <Banner
          tone="muted"
          icon="mic-off-outline"
          title="The microphone is off"
          message="Type it instead, or allow the microphone in your settings."
        />
      )}
      {online && problem ? <Banner tone="danger" message={problem} /> : null}
      <FormText
        control={control}
        name="text"
        look="boxed"
        label="Your words"
        placeholder="“Call the dentist by Friday, twenty minutes”"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        numberOfLines={4}
      />
      <AppText variant="note">
        {hasWords
          ? 'Change anything that was misheard.'
          : 'Speak English, for up to a minute. The recording goes only to your family’s server, and is not kept.'}
      </AppText>
    </Page>
  );
}
