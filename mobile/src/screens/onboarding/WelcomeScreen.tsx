import { rowWithDefaults } from '@family-calendar/shared/model';
import { energyProfile } from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fetchAccount } from '../../api/auth';
import { failedWith } from '../../api/callError';
import { ActionButton, Banner, Page } from '../../components';
import { useSession } from '../../hooks';
import { useServerForm } from '../../hooks/useServerForm';
import { appStore } from '../../store/appStore';
import { EnergyFields } from '../settings/EnergyFields';
import { energyValuesOf } from '../settings/energyValues';
import { useLinkWhileSignedIn } from '../signIn/LinkFollowUp';
import { HouseholdStep } from './HouseholdStep';
import { StepHeading } from './StepHeading';
import { useHouseholdStep, type Destination } from './useHouseholdStep';

/** Both steps' forms live here, so going back loses nothing. */
export function WelcomeScreen(): ReactElement {
  const { email, adoptAccount } = useSession();
  const [destination, setDestination] = useState<Destination | null>(null);
  const firstStep = useHouseholdStep(email ?? '', setDestination);
  const energy = useForm({
    resolver: zodResolver(energyProfile),
    defaultValues: energyValuesOf(rowWithDefaults('profile', '', {})),
  });
  const { submit, busy, problem } = useServerForm(energy, async (profile) => {
    // A conflict means that an earlier try worked and its reply was lost, or that another device got there first.
    const account = await destination
      ?.enter(profile)
      .catch((error: unknown) =>
        failedWith(error, 'conflict') ? fetchAccount(appStore.api) : Promise.reject(error),
      );
    if (account) await adoptAccount(account);
  });
  useLinkWhileSignedIn();

  if (!destination) return <HouseholdStep step={firstStep} />;
  const finish = firstStep.isJoining ? `Join ${destination.householdName}` : 'Finish';
  return (
    <Page
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <ActionButton label={problem ? 'Try again' : finish} busy={busy} onPress={submit} />
          <ActionButton
            compact
            kind="link"
            label="Back"
            className="-mb-2"
            onPress={() => setDestination(null)}
          />
        </>
      }
    >
      <StepHeading step={2} title="Your energy">
        Not sure yet? Leave these as they are.
      </StepHeading>
      <EnergyFields control={energy.control} />
    </Page>
  );
}
