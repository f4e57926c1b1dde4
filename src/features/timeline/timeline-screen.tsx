import type { ReactElement } from 'react';

import { TabScreen } from '../../shared/layout/tab-screen';

export function TimelineScreen(): ReactElement {
  return <TabScreen label="Daymark" title="Timeline" />;
}
