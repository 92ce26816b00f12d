import { AreaRates, type ManagedArea, rateLimits } from '@errand/contract';
import { minorPerUnit, type Rates } from '@errand/domain';
import { formatMoney, typedAmount } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { z } from 'zod';
import { amountText } from '@/components/MoneyInput';

export type TypedRates = Record<keyof Rates, string>;

const BASIS_POINTS_PER_PERCENT = 100;
const USUAL_STEPS_MINOR = [1, 5, 10, 50, 100, 500, 1000, 5000, 10_000];
const MAX_STEP_UNITS = 100;

const typedNumber = z
  .string()
  .trim()
  .regex(/^\d+([.,]\d+)?$/, tc('areas.form.number'))
  .transform((typed) => Number(typed.replace(',', '.')));

const typedWhole = z.string().trim().regex(/^\d+$/, tc('areas.form.wholeNumber')).transform(Number);

/** The contract's rules, with their bounds put in the units that people type. */
export function ratesSchema(currency: string): z.ZodType<Rates, TypedRates> {
  const { shape } = AreaRates;
  const percent = z
    .number()
    .max(rateLimits.platformFeeBasisPoints / BASIS_POINTS_PER_PERCENT)
    .multipleOf(0.01);
  return z
    .object({
      baseFeeMinor: typedAmount(currency, rateLimits.baseFeeMinor),
      platformFeeBasisPoints: typedNumber
        .pipe(percent)
        .transform((share) => Math.round(share * BASIS_POINTS_PER_PERCENT)),
      perKmMinor: typedAmount(currency, rateLimits.perKmMinor),
      includedKm: typedNumber.pipe(shape.includedKm),
      perMinuteMinor: typedAmount(currency, rateLimits.perMinuteMinor),
      includedMinutes: typedWhole.pipe(shape.includedMinutes),
      roundingStepMinor: typedWhole.pipe(shape.roundingStepMinor),
      averageSpeedKmh: typedWhole.pipe(shape.averageSpeedKmh),
    })
    .superRefine(({ baseFeeMinor, roundingStepMinor }, context) => {
      if (baseFeeMinor >= roundingStepMinor) return;
      const message = tc('areas.rates.baseFeeTooLow', { step: formatMoney(roundingStepMinor, currency) });
      context.addIssue({ code: 'custom', path: ['baseFeeMinor'], message });
    });
}

export function typedRates({ rates, currency }: ManagedArea): TypedRates {
  return {
    baseFeeMinor: amountText(rates.baseFeeMinor, currency),
    platformFeeBasisPoints: String(rates.platformFeeBasisPoints / BASIS_POINTS_PER_PERCENT),
    perKmMinor: amountText(rates.perKmMinor, currency),
    includedKm: String(rates.includedKm),
    perMinuteMinor: amountText(rates.perMinuteMinor, currency),
    includedMinutes: String(rates.includedMinutes),
    roundingStepMinor: String(rates.roundingStepMinor),
    averageSpeedKmh: String(rates.averageSpeedKmh),
  };
}

export function roundingSteps({ rates, currency }: ManagedArea): { value: string; label: string }[] {
  const usual = USUAL_STEPS_MINOR.filter((step) => step <= MAX_STEP_UNITS * minorPerUnit(currency));
  return [...new Set([...usual, rates.roundingStepMinor])]
    .sort((a, b) => a - b)
    .map((step) => ({ value: String(step), label: formatMoney(step, currency) }));
}
