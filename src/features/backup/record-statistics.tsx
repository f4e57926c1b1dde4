import type { ReactElement } from 'react';

import type { RecordCounts } from '../../domain/backup/backup-records';
import { pluralize } from '../../domain/text/format-quantity';
import { StatisticsRow } from '../../shared/components/statistics-row';

export function RecordStatistics({ counts }: { counts: RecordCounts }): ReactElement {
  return (
    <StatisticsRow
      statistics={[
        { value: counts.stays, label: pluralize(counts.stays, 'stay') },
        { value: counts.documents, label: pluralize(counts.documents, 'document') },
        { value: counts.attachments, label: pluralize(counts.attachments, 'file') },
      ]}
    />
  );
}
