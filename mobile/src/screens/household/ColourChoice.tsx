import { MEMBER_COLOURS, type Row } from '@family-calendar/shared/model';
import type { ReactElement } from 'react';
import { RowGroup, Swatches } from '../../components';

interface Props {
  /** Everyone but the member being edited. */
  others: readonly Row<'member'>[];
  value: string;
  onChange: (colour: string) => void;
}

export function ColourChoice({ others, value, onChange }: Props): ReactElement {
  const holdersOf = (hex: string): string =>
    others
      .filter(({ colour }) => colour === hex)
      .map(({ displayName }) => displayName)
      .join(' and ');
  const options = MEMBER_COLOURS.map(({ name, hex }) => {
    const holders = holdersOf(hex);
    return { value: hex, label: holders ? `${name}, taken by ${holders}` : name, takenBy: holders };
  });
  const sharedWith = holdersOf(value);
  const usualNote = others.length > 0 ? 'A letter marks a colour that is taken.' : undefined;
  return (
    <RowGroup
      title="Colour"
      note={
        sharedWith ? `This colour is taken by ${sharedWith}. A free one is easier to tell apart.` : usualNote
      }
    >
      <Swatches label="Colour" options={options} value={value} onChange={onChange} />
    </RowGroup>
  );
}
