import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { StackScreen } from '../../shared/layout/stack-screen';
import { Sheet } from '../../shared/overlays/sheet';
import { PAGE_GUTTER, spacing } from '../../shared/theme/metrics';
import type { LicenseCatalog, LicensedWork } from './license-catalog';
import generatedCatalog from './licenses.generated.json';

const { sections, texts }: LicenseCatalog = generatedCatalog;
/** A string is the title of a section. */
const ITEMS = sections.flatMap(({ title, works }) => [title, ...works]);

export function LicensesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [openWork, setOpenWork] = useState<LicensedWork | null>(null);

  function renderItem({ item }: { item: string | LicensedWork }): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text role="heading" variant="label" color="primary" style={styles.sectionTitle}>
          {item}
        </Text>
      );
    }
    return (
      <>
        <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenWork(item)} />
        <Divider />
      </>
    );
  }

  return (
    <StackScreen title="Licences" isScrollable={false}>
      <FlashList
        data={ITEMS}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        contentContainerStyle={{ paddingHorizontal: PAGE_GUTTER, paddingBottom: insets.bottom + spacing.xxl }}
      />
      {openWork && (
        <Sheet title={openWork.name} onClose={() => setOpenWork(null)}>
          <Text variant="label" color="primary">
            {openWork.license}
          </Text>
          {openWork.notice ? <Text>{openWork.notice}</Text> : null}
          {openWork.textIndex !== null && (
            <Text variant="caption" color="textSecondary">
              {texts[openWork.textIndex]}
            </Text>
          )}
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.xxl, paddingBottom: spacing.xs },
});
