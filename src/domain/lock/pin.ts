export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}

/** The duration of the comparison does not depend on where the arrays differ. */
export function areEqualInConstantTime(first: Uint8Array, second: Uint8Array): boolean {
  let difference = first.length ^ second.length;
  for (const [index, byte] of first.entries()) difference |= byte ^ (second[index] ?? 0);
  return difference === 0;
}
