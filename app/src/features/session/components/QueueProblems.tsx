import type { ReactElement, ReactNode } from 'react';
import { AlertsContext, Banner } from '../../../components/ui';
import { removeItems, useQueue } from '../../../stores/queueItems';

/** Has every screen show queued work that did not take effect, one at a time, until dismissed. */
export function QueueProblems({ children }: { children: ReactNode }): ReactElement {
  const item = useQueue(({ items }) => items.find((each) => each.problem !== undefined));
  const banner = item && (
    <Banner
      tone="negative"
      title={`${item.label}:`}
      message={item.problem}
      action={{ label: 'Dismiss', onPress: () => void removeItems([item.id]) }}
    />
  );
  return <AlertsContext value={banner}>{children}</AlertsContext>;
}
