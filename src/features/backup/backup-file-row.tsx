import type { ReactElement } from 'react';

import { formatByteCount } from '../../domain/text/format-quantity';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';

export function BackupFileRow({ name, sizeBytes }: { name: string; sizeBytes: number }): ReactElement {
  return (
    <ListCard>
      <ListRow icon="file" title={name} subtitle={formatByteCount(sizeBytes)} />
    </ListCard>
  );
}
