import { useState } from 'react';

/** Which of a screen's sheets is open, if any. */
export function useSheets<Name extends string>() {
  const [shown, setShown] = useState<Name>();
  return {
    shown,
    opener: (name: Name) => () => setShown(name),
    close: () => setShown(undefined),
  };
}
