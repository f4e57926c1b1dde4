import { type ReactElement, memo } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { getCountryNameInSentence } from '../../domain/countries/countries';
import { formatShortDate } from '../../domain/dates/format-date';
import { findAdjoiningStays } from '../../domain/stays/overlaps';
import type { Stay } from '../../domain/stays/stay';
import { formatList } from '../../domain/text/format-quantity';
import { Text } from '../../shared/components/text';

/** Explains the dates that `stay` shares with the stays directly before and after it. */
export const TravelDayNote = memo(function TravelDayNote({ stay }: { stay: Stay }): ReactElement | null {
  const today = useToday();
  const stays = useJournal((journal) => journal.stays);
  const descriptions = findAdjoiningStays(stay, stays).map((other) => {
    const date = other.exitDate === stay.entryDate ? stay.entryDate : other.entryDate;
    return `${formatShortDate(date, today)} with ${getCountryNameInSentence(other.countryCode)}`;
  });
  if (descriptions.length === 0) return null;
  return (
    <Text variant="caption" color="textTertiary">
      This stay shares {formatList([...new Set(descriptions)])}. A travel day belongs to both stays, and each counter
      counts it once.
    </Text>
  );
});
