import { useMemo, useState, type ReactElement } from 'react';
import { recentHelpers, whoCan, type DutyChoice, type DutyTarget } from '@family-calendar/shared/duties';
import { EVERY_DATE } from '@family-calendar/shared/model';
import { coverOf } from '@family-calendar/shared/schedule';
import { Box, Icon, IconDisc, InitialDisc, ItemRow, RowGroup } from '../../components';
import { useNow, useToday, type MyHousehold } from '../../hooks';
import { wordsOfFit } from './dutyWords';
import { HelperName } from './HelperName';

interface Props extends DutyTarget {
  /** In the editor, the household as it would be with the event saved. */
  view: MyHousehold;
  onChoose: (choice: DutyChoice) => void;
}

/** Everyone who could have a duty instead of whoever has it now, each one tap away. */
export function DutyChoices({ view, occurrence, kind, everyDate, onChoose }: Props): ReactElement {
  const now = useNow();
  const today = useToday();
  const [isNaming, setNaming] = useState(false);
  const current = useMemo(() => coverOf(view, occurrence)?.[kind], [view, occurrence, kind]);
  const candidates = useMemo(
    () => whoCan(view, { occurrence, kind, everyDate }, now),
    [view, occurrence, kind, everyDate, now],
  );
  // Whoever has one date may still take on the series.
  const isWidening = everyDate && current?.row?.occurrenceKey !== EVERY_DATE && current?.state === 'agreed';
  const adults = candidates.filter(
    ({ member }) => member.id !== current?.memberId || (isWidening && member.id === view.me.id),
  );
  const chooseHelper = (helperName: string): void => onChoose({ cover: 'helper', helperName });
  return (
    <>
      {adults.length > 0 && (
        <RowGroup>
          {adults.map((candidate) => {
            const { id, displayName, colour } = candidate.member;
            const isFree = candidate.obstacle === null;
            const title = id === view.me.id ? 'I’ll do it' : `Ask ${displayName}`;
            return (
              <ItemRow
                key={id}
                title={isFree ? title : `${title} anyway`}
                subtitle={wordsOfFit(view, candidate, today)}
                tone={isFree ? 'accent' : 'ink'}
                leading={<InitialDisc name={displayName} colour={colour} />}
                trailing={isFree ? <Box /> : <Icon name="alert-circle" tone="warning" />}
                onPress={() => onChoose({ cover: 'adult', memberId: id })}
              />
            );
          })}
        </RowGroup>
      )}
      <RowGroup>
        {recentHelpers(view.rows).map((name) => (
          <ItemRow
            key={name}
            title={name}
            tone="ink"
            leading={<IconDisc icon="person-outline" tone="muted" size={32} />}
            onPress={() => chooseHelper(name)}
          />
        ))}
        {isNaming ? (
          <HelperName onNamed={chooseHelper} />
        ) : (
          <ItemRow
            title="A helper"
            subtitle="A grandparent, a friend, a sitter"
            tone="ink"
            leading={<IconDisc icon="person-add-outline" tone="muted" size={32} />}
            onPress={() => setNaming(true)}
          />
        )}
        {kind !== 'stay' && (
          <ItemRow
            title="Goes alone"
            tone="ink"
            leading={<IconDisc icon="walk-outline" tone="muted" size={32} />}
            onPress={() => onChoose({ cover: 'alone' })}
          />
        )}
        {current && current.state !== 'open' && (
          <ItemRow
            title="Nobody yet"
            tone="ink"
            leading={<IconDisc icon="close" tone="muted" size={32} />}
            onPress={() => onChoose({ cover: 'nobody' })}
          />
        )}
      </RowGroup>
    </>
  );
}
