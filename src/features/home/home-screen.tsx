import type { ReactElement } from 'react';

import { TabScreen } from '../../shared/layout/tab-screen';

export function HomeScreen(): ReactElement {
  return <TabScreen label="Daymark" title="Home" />;
}
