import type { ReactElement } from 'react';

import { TabScreen } from '../../shared/layout/tab-screen';

export function DocumentsScreen(): ReactElement {
  return <TabScreen label="Daymark" title="Documents" />;
}
