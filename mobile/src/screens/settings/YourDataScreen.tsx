import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { fetchCalendarExport, fetchDataExport } from '../../api/account';
import { eraseHousehold } from '../../api/households';
import { askToConfirm, ItemRow, Page, RowGroup, showProblem, Spinner } from '../../components';
import { useHousehold, useSession, useSyncStatus } from '../../hooks';
import { shareFile } from '../../platform/share';
import { appStore } from '../../store/appStore';
import { confirmAndDeleteAccount } from './deleteAccount';

type RowProps = Pick<Parameters<typeof ItemRow>[0], 'title' | 'subtitle' | 'icon' | 'tone'>;

function ServerActionRow({ run, ...row }: RowProps & { run: () => Promise<void> }): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: run, onError: showProblem });
  return (
    <ItemRow {...row} disabled={isPending} trailing={isPending && <Spinner />} onPress={() => mutate()} />
  );
}

export function YourDataScreen(): ReactElement {
  const { rows, household, me } = useHousehold();
  const { adoptAccount } = useSession();
  const { syncNow } = useSyncStatus();
  const isOnlyAdult = rows.all('member').every(({ id, role }) => id === me.id || role === 'child');
  const everything = `Every event, task, place and profile of ${household.name}`;

  const exportAs =
    (name: string, mimeType: string, fetchText: typeof fetchDataExport) => async (): Promise<void> => {
      // The file comes from the server, so what waits on this device goes there first.
      await syncNow();
      await shareFile({ name, mimeType, text: await fetchText(appStore.api) });
    };
  const deleteHousehold = async (): Promise<void> => {
    const agreed = await askToConfirm({
      title: 'Delete the household?',
      message: `${everything} is deleted, for all of its members. They keep their accounts. This cannot be undone.`,
      confirmLabel: 'Delete household',
      destructive: true,
    });
    if (agreed) await adoptAccount(await eraseHousehold(appStore.api, household.id));
  };
  const deleteAccount = (): Promise<void> =>
    confirmAndDeleteAccount(
      isOnlyAdult
        ? `${everything} is deleted with it, since you are its only adult.`
        : 'Your own events, tasks and calendars are deleted with it. The rest of the household stays.',
    );

  return (
    <Page>
      <RowGroup title="Export" note="What others keep private is left out.">
        <ServerActionRow
          icon="download-outline"
          tone="accent"
          title="Export everything"
          subtitle="All that you can see, as a JSON file"
          run={exportAs('family-calendar.json', 'application/json', fetchDataExport)}
        />
        <ServerActionRow
          icon="calendar-outline"
          tone="accent"
          title="Export my calendar"
          subtitle="Yours and the children’s, as an .ics file"
          run={exportAs('family-calendar.ics', 'text/calendar', fetchCalendarExport)}
        />
      </RowGroup>
      <RowGroup title="Delete">
        {me.role === 'organiser' && (
          <ServerActionRow
            icon="home-outline"
            tone="danger"
            title="Delete the household"
            run={deleteHousehold}
          />
        )}
        <ServerActionRow icon="trash-outline" tone="danger" title="Delete my account" run={deleteAccount} />
      </RowGroup>
    </Page>
  );
}
