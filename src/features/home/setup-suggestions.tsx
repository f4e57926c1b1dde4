import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useJournal } from '../../application/journal-store';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Sheet } from '../../shared/overlays/sheet';

/** A call to action for each part of the journal that is still empty. */
export function SetupSuggestions(): ReactElement | null {
  const hasStays = useJournal((journal) => journal.stays.length > 0);
  const hasDocuments = useJournal((journal) => journal.documents.length > 0);
  const hasEnabledRule = useJournal((journal) => journal.ruleInstances.some((rule) => rule.enabled));
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);

  function openImport(href: Href): void {
    setIsImportSheetOpen(false);
    router.push(href);
  }

  if (hasStays && hasDocuments && hasEnabledRule) return null;
  return (
    <>
      <ListCard>
        {!hasDocuments && (
          <ListRow
            icon="wallet"
            title="Add a passport or visa"
            subtitle="Get reminded before it expires"
            onPress={() => router.push('/document/new')}
          />
        )}
        {!hasEnabledRule && (
          <ListRow
            icon="hourglass"
            title="Turn on a day counter"
            subtitle="Schengen 90/180, U.S. presence"
            onPress={() => router.navigate('/rules')}
          />
        )}
        {!hasStays && (
          <ListRow
            icon="download"
            title="Bring your history"
            subtitle="From a backup or a spreadsheet"
            onPress={() => setIsImportSheetOpen(true)}
          />
        )}
      </ListCard>
      {isImportSheetOpen && (
        <Sheet title="Bring your history" onClose={() => setIsImportSheetOpen(false)}>
          <ListRow
            icon="shield"
            title="Import backup"
            subtitle="An encrypted Daymark file"
            onPress={() => openImport('/backup/import')}
          />
          <ListRow
            icon="table"
            title="Import stays"
            subtitle="A spreadsheet or U.S. I-94 history"
            onPress={() => openImport('/import-stays')}
          />
        </Sheet>
      )}
    </>
  );
}
