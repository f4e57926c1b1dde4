import { type CalendarDate, MS_PER_DAY } from '../../domain/dates/calendar-date';
import { type Overlap, type OverlapFix, findUnreviewedOverlap } from '../../domain/stays/overlap-fixes';
import type { Stay, StayFields } from '../../domain/stays/stay';
import type { Application } from '../application';
import { commitUserEdit } from '../journal-store';
import { toLocalDate } from '../local-date';

export interface OverlapResolution {
  earlierStay: Stay;
  fix: OverlapFix;
}

/** Returns an unsaved stay. Its id is fixed from the start, so saving it twice stores one record. */
export function createStay(
  { services }: Application,
  fields: Pick<StayFields, 'countryCode' | 'entryDate' | 'exitDate'>,
): Stay {
  const timestamp = services.clock.getTimestamp();
  return {
    id: services.cryptography.generateId(),
    ...fields,
    cities: [],
    stayType: 'tourism',
    coveredByPermit: false,
    notes: '',
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Stores `stay`, and applies `resolution` in the same transaction. */
export function saveStay(application: Application, stay: Stay, resolution?: OverlapResolution): Promise<void> {
  const { clock, cryptography } = application.services;
  const updatedAt = clock.getTimestamp();
  const parts =
    resolution?.fix.parts.map((dates, index) => ({
      ...resolution.earlierStay,
      ...dates,
      ...(index > 0 && { id: cryptography.generateId(), createdAt: updatedAt }),
    })) ?? [];
  const stays = resolution?.earlierStay.id === stay.id ? parts : [stay, ...parts];
  return commitUserEdit(application, () => ({ stays: { upserted: stays.map((each) => ({ ...each, updatedAt })) } }));
}

export function deleteStay(application: Application, stayId: string): Promise<void> {
  return commitUserEdit(application, () => ({ stays: { deletedIds: [stayId] } }));
}

/** Finds a planned stay that has begun while another is still ongoing, and that the user has not saved since. */
export function findPendingOverlap(
  application: Application,
  sortedStays: readonly Stay[],
  today: CalendarDate,
): Overlap | null {
  return findUnreviewedOverlap(sortedStays, today, (stay) => {
    // No time zone is a full day behind UTC, so the slow conversion is needed only for a save close to the entry date.
    if (stay.updatedAt >= Date.parse(stay.entryDate) + MS_PER_DAY) return false;
    return toLocalDate(application, stay.updatedAt) < stay.entryDate;
  });
}
