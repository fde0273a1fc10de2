import { linkRequest, tokenInLink, type LinkSentReply } from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { postLinkRequest } from '../../api/account';
import { ActionButton, AppText, FormText, TextBox } from '../../components';
import { useServerForm } from '../../hooks/useServerForm';
import { appStore } from '../../store/appStore';
import { BrandNotice } from './BrandParts';
import { linkSentWords } from './linkSentWords';
import { openedToken } from './signInLink';
import { EMAIL_INPUT, type WayProps } from './ways';

/** For a link that would open somewhere else, such as in another browser. */
function PastedLink(): ReactElement {
  const [text, setText] = useState('');
  const read = (typed: string): void => {
    setText(typed);
    const token = tokenInLink(typed);
    if (token) openedToken.set(token);
  };
  return (
    <TextBox
      look="brand"
      label="Or paste the link here"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChange={read}
      error={text && !tokenInLink(text) ? 'That is not the whole link.' : undefined}
    />
  );
}

export function LinkForm({ email, onWay }: WayProps): ReactElement {
  const [sent, setSent] = useState<(LinkSentReply & { to: string }) | null>(null);
  const form = useForm({ resolver: zodResolver(linkRequest), defaultValues: { email } });
  const { submit, busy, problem } = useServerForm(form, async ({ email: to }) =>
    setSent({ ...(await postLinkRequest(appStore.api, to)), to }),
  );
  return (
    <>
      {sent ? (
        <>
          <BrandNotice {...linkSentWords(sent, sent.to)} />
          <PastedLink />
          <ActionButton kind="brand" label="Send another link" onPress={() => setSent(null)} />
        </>
      ) : (
        <>
          <FormText
            control={form.control}
            name="email"
            {...EMAIL_INPUT}
            returnKeyType="send"
            onSubmitEditing={submit}
          />
          <AppText variant="note" tone="on-brand">
            The link signs you in, or starts an account if you are new. Forgot your password? You can set a
            new one afterwards.
          </AppText>
          <BrandNotice message={problem} />
          <ActionButton
            kind="brand"
            label={problem ? 'Try again' : 'Send link'}
            busy={busy}
            onPress={submit}
          />
        </>
      )}
      <ActionButton
        compact
        kind="brandLink"
        label="Use a password instead"
        onPress={() => onWay('password', form.getValues('email'))}
      />
    </>
  );
}
