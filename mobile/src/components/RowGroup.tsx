import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { AppText } from './AppText';
import { GroupLabel } from './GroupLabel';
import { Box } from './primitives';

interface Props {
  title?: string;
  /** A quiet explanation under the card. */
  note?: string;
  children: ReactNode;
}

/** A card of rows, with a hairline between each direct child and the next. */
export function RowGroup({ title, note, children }: Props): ReactElement {
  return (
    <Box className="gap-1.5">
      {title ? <GroupLabel>{title}</GroupLabel> : null}
      <Box className="overflow-hidden rounded-xl border border-line bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Box className="ml-3.5 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </Box>
      {note ? (
        <AppText variant="note" className="px-3.5">
          {note}
        </AppText>
      ) : null}
    </Box>
  );
}
