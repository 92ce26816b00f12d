import { type Category, categories } from '@errand/domain';
import { t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { categoryIcons } from '@/components/categoryIcons';
import { Button, ChoiceGroup, Dialog, ListRow } from '@/ui';

export function CategoryRow({ value, onChange }: { value: Category; onChange: (value: Category) => void }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={categoryIcons[value]}
        tint={value}
        title={t(`category.${value}`)}
        trailing={
          <Button
            variant="plain"
            compact
            label={t('booking.describe.changeCategory')}
            accessibilityLabel={t('booking.describe.changeCategoryLabel')}
            onPress={() => setIsChoosing(true)}
          />
        }
      />
      <Dialog visible={isChoosing} title={t('booking.describe.category')} onClose={() => setIsChoosing(false)}>
        <ChoiceGroup
          hideLabel
          layout="list"
          label={t('booking.describe.category')}
          options={categories.map((each) => ({ value: each, label: t(`category.${each}`), icon: categoryIcons[each] }))}
          value={value}
          onChange={(chosen) => {
            onChange(chosen);
            setIsChoosing(false);
          }}
        />
      </Dialog>
    </>
  );
}
