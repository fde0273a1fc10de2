import type { ReactElement } from 'react';
import { Box, InitialDisc } from '../../components';

export function MemberHeading({ name, colour }: { name: string; colour: string }): ReactElement {
  return (
    <Box className="items-center pt-1">
      <InitialDisc name={name} colour={colour} size={72} />
    </Box>
  );
}
