import { sessionReply, type AccountReply, type SessionReply } from '@family-calendar/shared/protocol';
import { postRefresh } from '../api/auth';
import { CallError, failedWith } from '../api/callError';
import { createClient, type ApiClient } from '../api/client';
import { takeTurns } from '../platform/turns';
import type { Device } from './device';
import { readStored } from './stored';

/** Who is signed in. Browser tabs share the stored session, so it is read again before it is used up. */
export class Session {
  current: SessionReply | null = null;
  expired = false;
  /** What the secret storage held when it was last read or written. */
  private storedText: string | null = null;
  private refreshing: Promise<void> | null = null;
  private readonly inTurn = takeTurns();

  constructor(
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {}

  /** Takes up the stored session, if it is not the one that this tab last saw there. */
  reread(): Promise<void> {
    return this.inTurn(async () => {
      const text = await this.device.secrets.read();
      if (text === this.storedText) return;
      this.storedText = text;
      this.current = readStored(text, sessionReply) ?? null;
      this.onChange();
    }).catch(this.device.warn);
  }

  /** A session that cannot be stored still lasts until the app is closed. */
  adopt(reply: SessionReply | null, { expired = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      const { secrets, warn } = this.device;
      const session = reply && {
        accessToken: reply.accessToken,
        refreshToken: reply.refreshToken,
        account: reply.account,
      };
      const text = session && JSON.stringify(session);
      await (text === null ? secrets.erase() : secrets.write(text)).then(
        () => (this.storedText = text),
        warn,
      );
      this.current = session;
      this.expired = expired;
      this.onChange();
    });
  }

  async adoptAccount(account: AccountReply): Promise<void> {
    await this.refreshing?.catch(this.device.warn);
    await this.reread();
    if (this.current?.account.userId === account.userId) await this.adopt({ ...this.current, account });
  }

  /** Its calls fail once that user has signed out, so that they never go out in another's name. */
  clientOf(userId: string | undefined): ApiClient {
    const own = (): SessionReply => {
      if (this.current && this.current.account.userId === userId) return this.current;
      throw new CallError('sessionEnded', 'Please sign in again.');
    };
    const client = createClient(this.device.transport, {
      current: async () => own().accessToken,
      replace: async (refused) => {
        await this.reread();
        if (own().accessToken === refused) {
          await (this.refreshing ??= this.refresh(client, own()).finally(() => (this.refreshing = null)));
        }
        return own().accessToken;
      },
    });
    return client;
  }

  private async refresh(api: ApiClient, { refreshToken }: SessionReply): Promise<void> {
    // Only a refusal ends the session: any other failure leaves the user signed in.
    const renewed = await postRefresh(api, refreshToken).catch((error: unknown) =>
      failedWith(error, 'sessionEnded') ? null : Promise.reject(error),
    );
    await this.reread();
    if (this.current?.refreshToken === refreshToken) await this.adopt(renewed, { expired: renewed === null });
  }
}
