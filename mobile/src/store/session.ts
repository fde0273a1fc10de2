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
  private isUnstored = false;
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
      if (text === this.storedText) return this.isUnstored ? this.store(this.current) : undefined;
      this.isUnstored = false;
      this.storedText = text;
      this.current = readStored(text, sessionReply) ?? null;
      this.onChange();
    }).catch(this.device.warn);
  }

  /** A session that cannot be stored is still used, and stored at the next chance. */
  adopt(reply: SessionReply | null, { expired = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      const session = reply && {
        accessToken: reply.accessToken,
        refreshToken: reply.refreshToken,
        account: reply.account,
      };
      await this.store(session).catch(this.device.warn);
      this.current = session;
      this.expired = expired;
      this.onChange();
    });
  }

  async adoptAccount(account: AccountReply): Promise<void> {
    await this.refreshing?.catch(this.device.warn);
    await this.reread();
    const held = this.current;
    if (!held || JSON.stringify(held.account) === JSON.stringify(account)) return;
    const { userId, email, makerUnknown } = held.account;
    // Someone who did not make their account is given a new one, in the same session.
    const isTheirs = makerUnknown ? email === account.email : userId === account.userId;
    if (isTheirs) await this.adopt({ ...held, account });
  }

  /** Its calls fail once that user has signed out, so that they never go out in another's name. */
  clientOf(userId: string | undefined): ApiClient {
    const own = (): SessionReply => {
      if (this.current && this.current.account.userId === userId) return this.current;
      throw new CallError('sessionEnded', 'Please sign in again.');
    };
    const client = createClient(this.device.transport, {
      current: async () => {
        if (this.isUnstored) await this.reread();
        return own().accessToken;
      },
      replace: async (refused) => {
        await this.reread();
        const isFresh = own().accessToken === refused;
        if (isFresh) {
          await (this.refreshing ??= this.refresh(client, own()).finally(() => (this.refreshing = null)));
        }
        return { accessToken: own().accessToken, isFresh };
      },
    });
    return client;
  }

  private async store(session: SessionReply | null): Promise<void> {
    const { secrets } = this.device;
    const text = session && JSON.stringify(session);
    this.isUnstored = true;
    await (text === null ? secrets.erase() : secrets.write(text));
    this.isUnstored = false;
    this.storedText = text;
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
