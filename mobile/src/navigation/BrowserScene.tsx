import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from '../components';

/**
 * One screen of a navigator in a browser. A covered one keeps its styles and layout, out of the keyboard's
 * reach. The navigators' own views discard both, and working them out again was half of a change of screen.
 */
export function BrowserScene({ isShown, children }: PropsWithChildren<{ isShown: boolean }>): ReactElement {
  return (
    <Box
      aria-hidden={!isShown}
      className={`absolute inset-0 isolate overflow-hidden bg-page ${isShown ? 'z-10' : 'web:[content-visibility:hidden]'}`}
    >
      {children}
    </Box>
  );
}
