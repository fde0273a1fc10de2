import { Fragment, type ReactElement } from 'react';
import { Box, Page } from '../../components';
import type { StepListProps } from './stepListProps';

/** Dragging would add Reanimated to the browser's download, so here steps move from their menu. */
export function StepList({ fields, above, below, footer, renderStep }: StepListProps): ReactElement {
  return (
    <Page footer={footer}>
      {above}
      {fields.length > 0 && (
        <Box className="gap-2">
          {fields.map(({ key }, index) => (
            <Fragment key={key}>{renderStep(index)}</Fragment>
          ))}
        </Box>
      )}
      {below}
    </Page>
  );
}
