import type { ReactElement } from 'react';

import { TabScreen } from '../../shared/layout/tab-screen';

export function JourneyScreen(): ReactElement {
  return <TabScreen label="Daymark" title="Journey" />;
}
