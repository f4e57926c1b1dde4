import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type EvaluatedDocument, isExpiringOrRecentlyExpired } from '../../domain/documents/document-status';
import { formatCount, formatNumber } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { Flag } from '../../shared/components/flag';
import { ListRow } from '../../shared/components/list-row';
import { Section } from '../../shared/components/section';
import { getDocumentRoute } from './document-route';
import { STATUS_TONES, formatExpiry } from './format-document';
import { useEvaluatedDocuments } from './use-evaluated-documents';

const MAX_ROW_COUNT = 4;

export function ExpiringDocumentsSection(): ReactElement | null {
  const items = useEvaluatedDocuments().filter(isExpiringOrRecentlyExpired);
  if (items.length === 0) return null;
  return (
    <Section title="Expiring soon">
      <ListCard>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <ListRow
            key={item.travelDocument.id}
            leading={<Flag countryCode={item.travelDocument.issuingCountry} />}
            title={item.travelDocument.title}
            subtitle={formatExpiry(item)}
            trailing={<Badge label={formatTimeLeft(item)} tone={STATUS_TONES[item.status]} />}
            hasChevron={false}
            onPress={() => router.push(getDocumentRoute(item.travelDocument.id))}
          />
        ))}
        {items.length > MAX_ROW_COUNT && (
          <Button
            label={`${formatNumber(items.length - MAX_ROW_COUNT)} more in Documents`}
            variant="link"
            trailingIcon="chevronRight"
            onPress={() => router.navigate('/documents')}
          />
        )}
      </ListCard>
    </Section>
  );
}

function formatTimeLeft({ status, daysUntilExpiry }: EvaluatedDocument): string {
  if (status === 'expired') return 'Expired';
  return daysUntilExpiry === 0 ? 'Today' : formatCount(daysUntilExpiry, 'day');
}
