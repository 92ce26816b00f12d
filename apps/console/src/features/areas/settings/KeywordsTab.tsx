import { areaLimits, ExclusionKeywords, type ManagedArea } from '@errand/contract';
import { matchExclusions } from '@errand/domain';
import { tc } from '@errand/messages/console';
import { TagsInput, Text, Textarea } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Panel } from '@/components/Page';
import { announce } from '@/components/states';
import { useCommand } from '@/data/useCommand';
import { type AreaProps, asSeen } from '../areaData';
import { Columns } from '../Columns';
import { SettingsPanel } from './SettingsPanel';
import { useSettingsForm } from './useSettingsForm';

// The list is one field, so a fault in any keyword is the field's.
const Keywords = z.object({
  keywords: z
    .array(z.string())
    .refine(
      (list) => ExclusionKeywords.safeParse(list).success,
      tc('areas.keywords.invalid', { max: areaLimits.keywords }),
    ),
});

const keywordsOf = (area: ManagedArea): z.input<typeof Keywords> => ({ keywords: area.exclusionKeywords });

function Trial({ keywords }: { keywords: string[] }): ReactNode {
  const [description, setDescription] = useState('');
  const matches = matchExclusions(description, keywords);
  return (
    <Panel title={tc('areas.keywords.tryTitle')}>
      <Textarea
        label={tc('areas.keywords.tryLabel')}
        rows={4}
        value={description}
        onChange={({ target }) => setDescription(target.value)}
      />
      <Text role="status" mt="xs" mih={20} c={matches[0] ? 'warning' : 'dimmed'} fw={matches[0] ? 600 : undefined}>
        {matches[0]
          ? tc('areas.keywords.warns', { keywords: matches.join(', ') })
          : description && tc('areas.keywords.passes')}
      </Text>
    </Panel>
  );
}

export function KeywordsTab({ area }: AreaProps): ReactNode {
  const setKeywords = useCommand('setAreaKeywords');
  const form = useSettingsForm(area, Keywords, keywordsOf, async ({ keywords }) => {
    const saved = await setKeywords.mutateAsync({ ...asSeen(area), keywords });
    announce(tc('areas.keywords.saved'));
    return saved;
  });
  return (
    <Columns>
      <SettingsPanel title={tc('areas.keywords.title')} form={form} saveLabel={tc('areas.keywords.save')}>
        <TagsInput
          label={tc('areas.keywords.label')}
          description={tc('areas.keywords.hint')}
          placeholder={tc('areas.keywords.placeholder')}
          styles={{ inputField: { minWidth: 240 } }}
          {...form.fields.getInputProps('keywords')}
        />
      </SettingsPanel>
      <Trial keywords={form.fields.values.keywords} />
    </Columns>
  );
}
