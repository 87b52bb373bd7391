import { Activity, useState, type ReactNode } from 'react';

type PrerenderProps = Readonly<{ until: boolean; children: ReactNode }>;

/**
 * Renders `children` in idle time, hidden and without effects, so that the tap that shows them does
 * not wait for their render. They are shown from the first render in which `until` is true.
 */
export function Prerender({ until, children }: PrerenderProps): ReactNode {
  const [shown, setShown] = useState(until);
  if (until && !shown) setShown(true);
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}
