import { Flags } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Box, Group, Stack, Switch, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Page, Panel } from '@/components/Page';
import { announce, ErrorNotice, Loaded } from '@/components/states';
import { useApi } from '@/data/useApi';
import { useCommand } from '@/data/useCommand';

function Flag({ flag, isOn }: { flag: keyof Flags; isOn: boolean }): ReactNode {
  const command = useCommand('setFlag');
  const name = tc(`flags.each.${flag}.name`);
  function toggle(): void {
    if (command.isPending) return;
    const onSuccess = (): void => announce(tc(isOn ? 'flags.turnedOff' : 'flags.turnedOn', { flag: name }));
    command.mutate({ flag, isOn: !isOn }, { onSuccess });
  }
  return (
    <Panel>
      <Stack gap="sm">
        <Group wrap="nowrap" gap="xl" justify="space-between">
          <Box>
            <Text fw={600} size="md">
              {name}
            </Text>
            <Text c="dimmed">{tc(`flags.each.${flag}.detail`)}</Text>
          </Box>
          <Group gap="xs" wrap="nowrap" flex="none">
            <Text aria-hidden fw={600}>
              {tc(isOn ? 'flags.on' : 'flags.off')}
            </Text>
            <Switch size="md" aria-label={name} aria-busy={command.isPending} checked={isOn} onChange={toggle} />
          </Group>
        </Group>
        <ErrorNotice error={command.error} />
      </Stack>
    </Panel>
  );
}

export function FlagsPage(): ReactNode {
  // Not `useConfig`, whose defaults would pass for the server's settings.
  const config = useApi('getConfig', {});
  return (
    <Page title={tc('nav.flags')} description={tc('flags.intro')}>
      <Stack maw={760}>
        <Loaded query={config}>
          {({ flags }) => Flags.keyof().options.map((flag) => <Flag key={flag} flag={flag} isOn={flags[flag]} />)}
        </Loaded>
      </Stack>
    </Page>
  );
}
