import { type Factor, minorPerUnit, multiplyToStep, sumMinor } from './money';
import { MINUTE_MS } from './time';

export const QUOTE_VALID_MS = 10 * MINUTE_MS;
/** How long an open payment order keeps its price and timing. */
export const ORDER_HOLD_MS = 15 * MINUTE_MS;

export interface Rates {
  baseFeeMinor: number;
  perKmMinor: number;
  includedKm: number;
  perMinuteMinor: number;
  includedMinutes: number;
  platformFeeBasisPoints: number;
  roundingStepMinor: number;
  averageSpeedKmh: number;
}

export function defaultRates(currency: string): Rates {
  const unit = minorPerUnit(currency);
  return {
    baseFeeMinor: 49 * unit,
    perKmMinor: 8 * unit,
    includedKm: 2,
    perMinuteMinor: 2 * unit,
    includedMinutes: 30,
    platformFeeBasisPoints: 500,
    roundingStepMinor: unit,
    averageSpeedKmh: 18,
  };
}

/** In minor units. */
export interface Price {
  baseFee: number;
  distanceFee: number;
  timeFee: number;
  platformFee: number;
  total: number;
}

/** Each line is rounded, and the fee is taken on the rounded lines, so a price always adds up. */
export function priceErrand(rates: Rates, distanceKm: number, minutes: number): Price {
  const line = (amountMinor: number, factor: Factor): number =>
    multiplyToStep(amountMinor, factor, rates.roundingStepMinor);
  const chargedTenthsKm = Math.max(0, Math.round((distanceKm - rates.includedKm) * 10));

  const baseFee = line(rates.baseFeeMinor, { amount: 1, scale: 0 });
  const distanceFee = line(rates.perKmMinor, { amount: chargedTenthsKm, scale: 1 });
  const timeFee = line(rates.perMinuteMinor, { amount: Math.max(0, minutes - rates.includedMinutes), scale: 0 });
  const subtotal = sumMinor([baseFee, distanceFee, timeFee]);
  const platformFee = line(subtotal, { amount: rates.platformFeeBasisPoints, scale: 4 });
  return { baseFee, distanceFee, timeFee, platformFee, total: sumMinor([subtotal, platformFee]) };
}

/** What the partner earns for the booking itself. Extras and tips come on top, whole. */
export function bookingPayoutMinor(price: Price): number {
  return sumMinor([price.baseFee, price.distanceFee, price.timeFee]);
}
