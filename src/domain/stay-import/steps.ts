/** A computation that can pause between steps. Each step yields the completed fraction, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 50;

export function* forEachInSteps<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Steps<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_STEP) {
    items.slice(startIndex, startIndex + ITEMS_PER_STEP).forEach((item, offset) => visit(item, startIndex + offset));
    yield startIndex / items.length;
  }
}

/** Runs `steps` as the part of a longer computation from `startFraction` to `endFraction`. */
export function* scaleSteps<Result>(steps: Steps<Result>, startFraction: number, endFraction: number): Steps<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield startFraction + step.value * (endFraction - startFraction);
  }
}

export function completeSteps<Result>(steps: Steps<Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
  }
}
