import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EvaluatedDocument } from '../../domain/documents/document-status';
import { formatCount, formatNumber } from '../../domain/text/format-quantity';
import { Button, IconButton } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { Stamp } from '../../shared/components/stamp';
import { TabScreen } from '../../shared/layout/tab-screen';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';
import { RemindersOffBanner } from '../reminders/reminders-off-banner';
import { DocumentCard } from './document-card';
import { getDocumentRoute } from './document-route';
import { useEvaluatedDocuments } from './use-evaluated-documents';

export function DocumentsScreen(): ReactElement {
  const items = useEvaluatedDocuments();
  const isEmpty = items.length === 0;
  return (
    <TabScreen
      label={formatSummary(items)}
      title="Documents"
      action={<IconButton icon="add" label="Add document" onPress={openNewDocument} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          illustration={<Stamp topText="VALID" centerText="ID" bottomText="UNTIL" />}
          title="Never miss an expiry"
          message="Keep passports, visas and their scans on this phone, and get a reminder before each one expires."
        >
          <Button label="Add a passport or visa" icon="add" onPress={openNewDocument} />
        </EmptyState>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.travelDocument.id}
          renderItem={renderItem}
          // A document that sorts to the top must appear there, not above the scroll position.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </TabScreen>
  );
}

function openNewDocument(): void {
  router.push(getDocumentRoute(null));
}

function renderItem({ item, index }: ListRenderItemInfo<EvaluatedDocument>): ReactElement {
  return (
    <View style={styles.item}>
      {index === 0 && <RemindersOffBanner />}
      <DocumentCard item={item} />
    </View>
  );
}

function formatSummary(items: readonly EvaluatedDocument[]): string {
  if (items.length === 0) return 'No documents yet';
  const expiringCount = items.filter(({ status }) => status === 'expiring').length;
  const total = formatCount(items.length, 'document');
  return expiringCount > 0 ? `${total} · ${formatNumber(expiringCount)} expiring` : total;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md, gap: spacing.md },
});
