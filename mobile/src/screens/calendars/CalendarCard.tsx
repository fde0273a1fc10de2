import type { Row } from '@family-calendar/shared/model';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Box, IconDisc, ItemRow, RowGroup, Segments } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { MODES } from './choices';
import { useSyncWords } from './useSyncWords';

export function CalendarCard({ calendar }: { calendar: Row<'calendar'> }): ReactElement {
  const { rows, me } = useHousehold();
  const navigation = useNavigation();
  const save = useSave();
  const { when, why } = useSyncWords(calendar);
  const { id, title, memberId, mode, origin } = calendar;
  const owner = memberId === me.id ? undefined : rows.get('member', memberId);
  return (
    <RowGroup>
      <ItemRow
        leading={
          <IconDisc
            icon={origin === 'file' ? 'document-text-outline' : 'calendar-outline'}
            tone={why ? 'warning' : 'accent'}
          />
        }
        title={title}
        subtitle={owner ? `${owner.displayName}’s · ${when}` : when}
        onPress={() => navigation.navigate('CalendarDetail', { calendarId: id })}
      />
      <Box className="gap-2 px-3.5 py-3">
        {why && <AppText variant="note">{why}</AppText>}
        <Segments
          label={`How ${title} counts`}
          options={MODES}
          value={mode}
          onChange={(chosen) => void save([{ entity: 'calendar', id, fields: { mode: chosen } }])}
        />
      </Box>
    </RowGroup>
  );
}
