import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCountryName } from '../../domain/countries/countries';
import { DOCUMENT_KIND_LABELS, maskDocumentNumber } from '../../domain/documents/document';
import type { EvaluatedDocument } from '../../domain/documents/document-status';
import { formatCount } from '../../domain/text/format-quantity';
import { Badge } from '../../shared/components/badge';
import { Card } from '../../shared/components/card';
import { Flag } from '../../shared/components/flag';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { getDocumentRoute } from './document-route';
import { STATUS_TONES, formatExpiry } from './format-document';

export function DocumentCard({ item }: { item: EvaluatedDocument }): ReactElement {
  const styles = useStyles();
  const { id, kind, title, issuingCountry, number } = item.travelDocument;
  const categories = [DOCUMENT_KIND_LABELS[kind], ...(issuingCountry ? [getCountryName(issuingCountry)] : [])];
  return (
    <Touchable onPress={() => router.push(getDocumentRoute(id))}>
      <Card>
        <View style={styles.header}>
          <View style={styles.category}>
            <Flag countryCode={issuingCountry} />
            <Text variant="label" color="textTertiary" style={styles.categoryText}>
              {categories.join(' · ')}
            </Text>
          </View>
          <Badge label={formatStatus(item)} tone={STATUS_TONES[item.status]} />
        </View>
        <Text variant="section" numberOfLines={3}>
          {title}
        </Text>
        <View style={styles.footer}>
          {number !== '' && (
            <Text variant="numeric" color="textSecondary">
              {maskDocumentNumber(number)}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {formatExpiry(item)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

function formatStatus({ status, daysUntilExpiry }: EvaluatedDocument): string {
  if (status === 'valid') return 'Valid';
  if (status === 'expired') return 'Expired';
  return daysUntilExpiry === 0 ? 'Expiring today' : `Expiring · ${formatCount(daysUntilExpiry, 'day')}`;
}

const useStyles = createStyleHook(({ fontScale }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  category: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  categoryText: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
}));
