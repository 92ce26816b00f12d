import { t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { ControlledTextField } from '@/components/ControlledTextField';
import { PhotoField } from '@/components/PhotoField';
import type { BookingDraft } from '@/data/bookingDraft';
import { Chip, Column, Notice, Row } from '@/ui';
import type { Form } from './useDescribeForm';

interface Props {
  form: Form;
  draft: BookingDraft;
  onUploadingChange: (isUploading: boolean) => void;
}

/** Photos, and a contact that stays folded away until it is wanted. */
export function OptionalDetails({ form, draft, onUploadingChange }: Props): ReactNode {
  const photos = useController({ control: form.control, name: 'photoIds' });
  const hasContact = Boolean(draft.onSiteContactName || draft.onSiteContactPhone);
  const [isContactOpen, setIsContactOpen] = useState(hasContact);
  const photoError = photos.fieldState.error?.message;
  return (
    <>
      <Column gap="sm">
        <PhotoField value={photos.field.value} onChange={photos.field.onChange} onBusyChange={onUploadingChange} />
        {photoError ? <Notice tone="danger" message={photoError} /> : null}
      </Column>
      {isContactOpen || hasContact ? (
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
      )}
    </>
  );
}
