import {
  codeRequest,
  householdDetails,
  newcomer,
  type AccountReply,
  type EnergyProfile,
} from '@family-calendar/shared/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { checkInviteCode, postHousehold, postJoin } from '../../api/households';
import { useServerForm } from '../../hooks/useServerForm';
import { countryOfDevice, deviceZone } from '../../platform/locale';
import { appStore } from '../../store/appStore';
import { useCountries } from '../settings/useCountries';
import { guessCountry, guessName } from './guesses';

type FormOf<Schema extends z.ZodObject> = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

/** Where the user is about to go. Nothing is made or joined until `enter` is called. */
export interface Destination {
  householdName: string;
  enter(profile: EnergyProfile): Promise<AccountReply>;
}

export interface HouseholdStepState extends ReturnType<typeof useServerForm> {
  isJoining: boolean;
  setJoining(isJoining: boolean): void;
  person: FormOf<typeof newcomer>;
  details: FormOf<typeof householdDetails>;
  invite: FormOf<typeof codeRequest>;
}

export function useHouseholdStep(
  email: string,
  onChosen: (destination: Destination) => void,
): HouseholdStepState {
  const [isJoining, setJoining] = useState(false);
  const { data: countries } = useCountries();
  const person = useForm({
    resolver: zodResolver(newcomer),
    defaultValues: { displayName: guessName(email) },
  });
  const invite = useForm({ resolver: zodResolver(codeRequest), defaultValues: { code: '' } });
  const details = useForm({
    resolver: zodResolver(householdDetails),
    defaultValues: {
      name: 'Our household',
      timeZone: deviceZone(),
      country: countryOfDevice() ?? 'US',
      region: null,
    },
  });
  useEffect(() => {
    if (countries && !details.getFieldState('country').isDirty) {
      details.resetField('country', {
        defaultValue: guessCountry(countries, deviceZone(), countryOfDevice()),
      });
    }
  }, [countries, details]);

  const { api } = appStore;
  const create = useServerForm(details, async ({ name }) =>
    onChosen({
      householdName: name,
      // Read at the last moment, since the guess of the country may still be on its way.
      enter: (profile) => postHousehold(api, { ...details.getValues(), ...person.getValues(), profile }),
    }),
  );
  const join = useServerForm(invite, async ({ code }) =>
    onChosen({
      householdName: await checkInviteCode(api, code),
      enter: (profile) => postJoin(api, { code, ...person.getValues(), profile }),
    }),
  );
  const chosen = isJoining ? join : create;
  const submit = (): void => void person.handleSubmit(chosen.submit)();
  return { ...chosen, submit, isJoining, setJoining, person, details, invite };
}
