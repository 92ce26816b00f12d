const PRESET_COUNT = 3;

/** The largest round amounts, as on banknotes, within half of the cap. They suit any currency and any price. */
export function tipPresetsMinor(maxTipMinor: number): number[] {
  const amounts: number[] = [];
  for (let power = 1; power <= maxTipMinor; power *= 10) amounts.push(power, 2 * power, 5 * power);
  return amounts.filter((amountMinor) => 2 * amountMinor <= maxTipMinor).slice(-PRESET_COUNT);
}
