import type { HolidayCountry, householdDetails } from '@family-calendar/shared/protocol';
import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { Banner, FormText, RowGroup, type Option } from '../../components';
import { formatZoneName } from '../../lib/format';
import { SearchRow } from './SearchRow';
import { useCountries } from './useCountries';

type Details = typeof householdDetails;

interface Props {
  control: Control<z.input<Details>, unknown, z.output<Details>>;
}

const asOption = ({ code, name }: { code: string; name: string }): Option<string> => ({
  value: code,
  label: name,
});

/** Each zone is listed with its countries, so that it can be found by either. */
function zoneOptions(countries: readonly HolidayCountry[], chosen: string): Option<string>[] {
  const users = new Map<string, string[]>([[chosen, []]]);
  for (const { name, zones } of countries) {
    for (const zone of zones) users.set(zone, [...(users.get(zone) ?? []), name]);
  }
  return [...users]
    .map(([value, names]) => ({ value, label: formatZoneName(value), subtitle: names.join(', ') }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}

export function HouseholdFields({ control }: Props): ReactElement {
  const { data: countries, error, isPending, refetch } = useCountries();
  const zone = useController({ control, name: 'timeZone' });
  const country = useController({ control, name: 'country' });
  const region = useController({ control, name: 'region' });
  const zones = useMemo(() => zoneOptions(countries ?? [], zone.field.value), [countries, zone.field.value]);
  const regions = countries?.find(({ code }) => code === country.field.value)?.regions ?? [];
  return (
    <>
      <RowGroup note="Everyone’s times are shown in this zone. The country gives the public holidays.">
        <FormText control={control} name="name" label="Household name" autoCapitalize="words" />
        <SearchRow
          label="Time zone"
          options={zones}
          value={zone.field.value}
          onChange={zone.field.onChange}
          error={zone.fieldState.error?.message}
        />
        <SearchRow
          label="Country"
          options={countries?.map(asOption) ?? []}
          value={country.field.value}
          unnamed={isPending ? 'Loading…' : undefined}
          onChange={(code) => {
            if (code !== country.field.value) region.field.onChange(null);
            country.field.onChange(code);
          }}
          error={country.fieldState.error?.message}
        />
        {regions.length > 0 && (
          <SearchRow
            label="Region"
            options={[{ value: '', label: 'Whole country' }, ...regions.map(asOption)]}
            value={region.field.value ?? ''}
            onChange={(code) => region.field.onChange(code || null)}
          />
        )}
      </RowGroup>
      {error && (
        <Banner
          tone="warning"
          title="The lists of countries and zones did not load"
          message={error.message}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
