import type { ImportError } from '../../domain/stay-import/import-result';
import type { ImportPlan, StayAddition } from '../../domain/stay-import/plan-stay-import';

type AdditionGroups = Record<'openEnded' | 'corrected' | 'overlapping' | 'ready', StayAddition[]>;

export type PreviewGroups = AdditionGroups & Record<'unmatched' | 'unreadable', ImportError[]>;

function getGroupName({ nextStay, correctedField, overlappingStay }: StayAddition): keyof AdditionGroups {
  if (nextStay) return 'openEnded';
  if (correctedField) return 'corrected';
  return overlappingStay ? 'overlapping' : 'ready';
}

/** Groups the additions and errors of a plan by what the user has to do about them. */
export function groupPreviewRows({ additions, errors }: ImportPlan): PreviewGroups {
  const groups: AdditionGroups = { openEnded: [], corrected: [], overlapping: [], ready: [] };
  for (const addition of additions) groups[getGroupName(addition)].push(addition);
  return {
    ...groups,
    unmatched: errors.filter(({ correction }) => correction),
    unreadable: errors.filter(({ correction }) => !correction),
  };
}
