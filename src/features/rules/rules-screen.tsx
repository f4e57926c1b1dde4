import type { ReactElement } from 'react';

import { TabScreen } from '../../shared/layout/tab-screen';

export function RulesScreen(): ReactElement {
  return <TabScreen label="Daymark" title="Rules" />;
}
