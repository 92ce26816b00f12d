import { RatingInput } from '@errand/contract';
import { parseAmountMinor } from '@errand/domain';
import { t, typedAmount } from '@errand/messages';
import { z } from 'zod';

export const CUSTOM_TIP = 'custom';

export interface FeedbackFields {
  /** 0 until one is chosen. */
  stars: number;
  comment: string;
  /** A preset in minor units, or the amount typed under `customTip`. */
  tip: number | typeof CUSTOM_TIP;
  customTip: string;
}

export interface Feedback {
  rating: z.infer<typeof RatingInput> | null;
  tipMinor: number;
}

export const MAX_COMMENT_LENGTH = RatingInput.shape.comment.unwrap().maxLength ?? undefined;

/** The rating and the tip can each be left out, but a comment is only kept with its stars. */
export function feedbackSchema(currency: string, maxTipMinor: number): z.ZodType<Feedback, FeedbackFields> {
  return z
    .object({
      stars: z.int(),
      comment: RatingInput.shape.comment.unwrap(),
      tip: z.union([z.int(), z.literal(CUSTOM_TIP)]),
      customTip: z.string(),
    })
    .refine(({ stars, comment }) => stars > 0 || !comment, { path: ['stars'], error: t('rating.starsNeeded') })
    .transform(({ stars, comment, tip, customTip }, context) => {
      const rating = stars > 0 ? { stars, comment } : null;
      if (tip !== CUSTOM_TIP) return { rating, tipMinor: tip };
      const typed = typedAmount(currency, maxTipMinor).safeParse(customTip);
      if (typed.success) return { rating, tipMinor: typed.data };
      for (const { message } of typed.error.issues) context.addIssue({ code: 'custom', path: ['customTip'], message });
      return z.NEVER;
    });
}

/** The tip as it stands while the form is being filled. Null when what is typed is no amount. */
export function typedTipMinor({ tip, customTip }: FeedbackFields, currency: string): number | null {
  return tip === CUSTOM_TIP ? parseAmountMinor(customTip, currency) : tip;
}
