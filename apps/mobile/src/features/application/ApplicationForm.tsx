import { ApplicationInput } from '@errand/contract';
import { t } from '@errand/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useId } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { ControlledTextField } from '@/components/ControlledTextField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNotice } from '@/components/ErrorNotice';
import { PhotoField } from '@/components/PhotoField';
import { useIsAddingPhotos } from '@/components/usePhotoPicker';
import { cacheApplication } from '@/data/application';
import { useCommand } from '@/data/useCommand';
import { Button, Notice, Screen } from '@/ui';

interface PictureProps {
  control: Control<z.input<typeof ApplicationInput>, unknown, z.output<typeof ApplicationInput>>;
  kind: 'photo' | 'document';
  pickerKey: string;
}

function Picture({ control, kind, pickerKey }: PictureProps): ReactNode {
  const { field, fieldState } = useController({ control, name: kind === 'photo' ? 'photoId' : 'documentPhotoId' });
  const label = t(`application.${kind}`);
  const error = fieldState.invalid ? t(`application.${kind}Needed`) : undefined;
  return (
    <View role="group" aria-label={label}>
      <PhotoField
        single={{ label, error, hint: t(`application.${kind}Hint`) }}
        value={field.value ? [field.value] : []}
        onAdd={field.onChange}
        onRemove={() => field.onChange('')}
        pickerKey={pickerKey}
      />
    </View>
  );
}

export function ApplicationForm({ name, onSent }: { name: string; onSent: () => void }): ReactNode {
  const keys = { photo: useId(), document: useId() };
  const isPhotoBusy = useIsAddingPhotos(keys.photo);
  const isDocumentBusy = useIsAddingPhotos(keys.document);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ApplicationInput),
    defaultValues: { name, photoId: '', documentPhotoId: '', payTo: '' },
  });
  const apply = useCommand('applyAsPartner', {
    onSuccess: (reply) => {
      cacheApplication(reply);
      onSent();
    },
  });

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 ? <Notice tone="danger" message={t('application.incomplete')} /> : null}
      <ErrorNotice error={apply.error} />
      <Button
        label={t('application.send')}
        busy={apply.isPending}
        disabledReason={isPhotoBusy || isDocumentBusy ? t('application.uploading') : null}
        onPress={handleSubmit((typed) => apply.mutate(typed))}
      />
    </>
  );
  return (
    <Screen back title={t('application.title')} subtitle={t('application.pitch')} footer={footer}>
      <Notice title={t('application.oneRoleTitle')} message={t('application.oneRole')} />
      <ControlledTextField
        control={control}
        name="name"
        label={t('application.name')}
        hint={t('application.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Picture control={control} kind="photo" pickerKey={keys.photo} />
      <Picture control={control} kind="document" pickerKey={keys.document} />
      <ControlledTextField
        control={control}
        name="payTo"
        optional
        label={t('application.payTo')}
        placeholder={t('application.payToExample')}
        hint={t('application.payToHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DiscardGuard isDirty={formState.isDirty} isSaved={false} />
    </Screen>
  );
}
