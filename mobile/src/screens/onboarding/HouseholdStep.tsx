import type { ReactElement } from 'react';
import { ActionButton, AppText, Banner, FormText, Page, RowGroup, Segments } from '../../components';
import { useDeviceValue, useSession } from '../../hooks';
import { HouseholdFields } from '../settings/HouseholdFields';
import { AccountLinks } from './AccountLinks';
import { LAST_HOUSEHOLD } from './LastHousehold';
import { StepHeading } from './StepHeading';
import type { HouseholdStepState } from './useHouseholdStep';

const WAYS_IN = [
  { value: false, label: 'Start a household' },
  { value: true, label: 'Join with a code' },
];

export function HouseholdStep({ step }: { step: HouseholdStepState }): ReactElement {
  const { person, details, invite, isJoining, setJoining, submit, busy, problem } = step;
  const { email } = useSession();
  const [formerHousehold] = useDeviceValue(LAST_HOUSEHOLD);
  return (
    <Page
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <ActionButton label={problem ? 'Try again' : 'Continue'} busy={busy} onPress={submit} />
        </>
      }
    >
      <StepHeading step={1} title="Welcome">
        A household shares one calendar. You can change all of this later.
      </StepHeading>
      {formerHousehold && (
        <Banner
          tone="muted"
          message={`You are no longer in ${formerHousehold}. You can start a household, or join one.`}
        />
      )}
      <RowGroup>
        <FormText
          control={person.control}
          name="displayName"
          label="Your name"
          autoComplete="given-name"
          autoCapitalize="words"
          selectTextOnFocus
        />
      </RowGroup>
      <Segments label="Household" options={WAYS_IN} value={isJoining} onChange={setJoining} />
      {isJoining ? (
        <RowGroup note="The household’s organiser finds a code in Settings, under Members.">
          <FormText
            control={invite.control}
            name="code"
            label="Invite code"
            placeholder="ABCDE-23456"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        </RowGroup>
      ) : (
        <HouseholdFields control={details.control} />
      )}
      <AppText variant="note" className="pt-2 text-center">
        Signed in as {email}
      </AppText>
      <AccountLinks />
    </Page>
  );
}
