import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function Logo(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={30} height={30} />
      <div>
        <Text fw={600} lh={1.2}>
          {t('common.appName')}
        </Text>
        <Text size="xs" c="dimmed" lh={1.2}>
          {tc('shell.name')}
        </Text>
      </div>
    </Group>
  );
}
