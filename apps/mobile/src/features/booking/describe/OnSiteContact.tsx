import { t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { ControlledTextField } from '@/components/ControlledTextField';
import type { BookingDraft } from '@/data/bookingDraft';
import { Chip, Column, Row } from '@/ui';
import type { Form } from './useDescribeForm';

/** Stays folded away until it is wanted. */
export function OnSiteContact({ form, draft }: { form: Form; draft: BookingDraft }): ReactNode {
  const hasContact = Boolean(draft.onSiteContactName || draft.onSiteContactPhone);
  const [isContactOpen, setIsContactOpen] = useState(hasContact);
  return isContactOpen || hasContact ? (
    <Column gap="lg">
      <ControlledTextField
        optional
        control={form.control}
        name="onSiteContactName"
        label={t('booking.describe.contactName')}
        autoCapitalize="words"
        onFocus={() => setIsContactOpen(true)}
      />
      <ControlledTextField
        optional
        control={form.control}
        name="onSiteContactPhone"
        label={t('booking.describe.contactPhone')}
        hint={t(draft.forWhom === 'family' ? 'booking.describe.contactHintFamily' : 'booking.describe.contactHint')}
        inputMode="tel"
        onFocus={() => setIsContactOpen(true)}
      />
    </Column>
  ) : (
    <Row>
      <Chip icon="phone" label={t('booking.describe.addContact')} onPress={() => setIsContactOpen(true)} />
    </Row>
  );
}
