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
  /** What Save stores: `draft`, with `cityText` as one more city. */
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
  const stay = { ...draft, cities: appendCity(draft.cities, cityText) };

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

function appendCity(cities: string[], text: string): string[] {
  const city = text.trim();
  const isListed = (): boolean => cities.some((other) => normalizeText(other) === normalizeText(city));
  return city === '' || isListed() ? cities : [...cities, city];
}
