import type { RowLists } from '@family-calendar/shared/rows';
import { appStore, testDevice } from './appStoreInMemory';
import { noConnection } from './memoryDevice';

/** Signs `appStore` in as this member with these confirmed rows, and then takes it offline. */
export async function storeWithRows(lists: RowLists, memberId: string): Promise<typeof appStore> {
  const householdId = lists.household?.[0]?.id ?? '';
  const userId = lists.member?.find(({ id }) => id === memberId)?.userId ?? memberId;
  const rows = Object.entries(lists).flatMap(([entity, list]) =>
    list.map(({ id, ...fields }) => [entity, id, fields]),
  );
  const body = {
    householdId,
    memberId,
    since: 1,
    era: 'test',
    now: Date.now(),
    latestStamp: 0,
    more: false,
    restored: false,
    rows,
  };

  await appStore.started;
  await appStore.signOut();
  testDevice.transport = { ...noConnection, send: async () => ({ status: 200, body }) };
  const account = { userId, email: 'test@example.com', membership: { householdId, memberId } };
  await appStore.adoptSession({ accessToken: 'access', refreshToken: 'refresh', account });
  await appStore.syncNow();
  testDevice.transport = noConnection;
  return appStore;
}
