import type { ReactElement } from 'react';

import { Text } from './text';

export const FULL_DISCLAIMER =
  'Day counts are planning aids, not approvals or legal, tax or immigration advice. Daymark is independent of any government. Confirm with official sources.';

/** The short disclaimer that every rule screen shows. */
export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" color="textTertiary">
      A planning aid, not legal, tax or immigration advice. Confirm with official sources.
    </Text>
  );
}
