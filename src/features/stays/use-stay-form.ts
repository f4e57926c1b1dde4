import { useState } from 'react';

import { useToday } from '../../application/today-store';
import type { Stay, StayFields } from '../../domain/stays/stay';
import { validateStay } from '../../domain/stays/stay-schema';
import { normalizeText } from '../../domain/text/normalize-text';
import type { FieldErrors } from '../../domain/validation/field-schemas';

export interface StayForm {
  /** The values shown in the fields. */
  draft: Stay;
  /** The text of the city input, which has not become a chip yet. */
  cityText: string;
  /** What Save stores: `draft`, with `cityText` added to its cities. */
  stay: Stay;
  errors: FieldErrors<StayFields>;
  hasChanges: boolean;
  updateDraft: (changes: Partial<StayFields>) => void;
  setCityText: (text: string) => void;
  commitCityText: () => void;
}

export function useStayForm(initialStay: Stay, isNew: boolean): StayForm {
  const today = useToday();
  const [draft, setDraft] = useState(initialStay);
  const [cityText, setCityText] = useState('');
  const stay = { ...draft, cities: appendCities(draft.cities, cityText) };

  function updateDraft(changes: Partial<StayFields>): void {
    setDraft((current) => {
      // A permit is issued by one country, so it does not carry over to another.
      const isCountryChanged = changes.countryCode !== undefined && changes.countryCode !== current.countryCode;
      return { ...current, ...changes, ...(isCountryChanged && { coveredByPermit: false }) };
    });
  }

  return {
    draft,
    cityText,
    stay,
    errors: validateStay(stay, { today, storedEntryDate: isNew ? undefined : initialStay.entryDate }),
    hasChanges: JSON.stringify(stay) !== JSON.stringify(initialStay),
    updateDraft,
    setCityText,
    commitCityText() {
      updateDraft({ cities: stay.cities });
      setCityText('');
    },
  };
}

/** A semicolon separates cities, as it does in the travel history report. A city that is already listed is skipped. */
function appendCities(cities: string[], text: string): string[] {
  const result = [...cities];
  for (const city of text.split(';').map((part) => part.trim().replace(/\s+/g, ' '))) {
    if (city !== '' && !result.some((other) => normalizeText(other) === normalizeText(city))) result.push(city);
  }
  return result;
}
