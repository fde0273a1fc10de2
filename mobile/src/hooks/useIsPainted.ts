import { startTransition, useEffect, useState } from 'react';

/** False until the first frame is on screen, so that what can wait does not hold up the answer to a tap. */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}
