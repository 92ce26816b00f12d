import { tc } from '@errand/messages/console';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Page';
import { ErrorNotice } from '@/components/states';
import type { FormValues } from '@/components/useValidForm';
import type { SettingsForm } from './useSettingsForm';

interface SettingsPanelProps<Values extends FormValues> {
  title: string;
  form: SettingsForm<Values>;
  saveLabel: string;
  /** For settings that wait to be confirmed. */
  savesUnedited?: boolean;
  note?: string;
  children: ReactNode;
}

export function SettingsPanel<Values extends FormValues>(props: SettingsPanelProps<Values>): ReactNode {
  const { title, form, saveLabel, savesUnedited, note, children } = props;
  return (
    <Panel title={title}>
      <form noValidate onSubmit={form.submit}>
        <Stack>
          {children}
          {form.hasConflict && (
            <Alert color="warning" p="sm" icon={<TriangleAlert size={18} />}>
              {tc('areas.form.conflict')}
              <Group gap="xs" mt="xs">
                <Button size="xs" variant="default" onClick={form.showSaved}>
                  {tc('areas.form.useTheirs')}
                </Button>
                <Button size="xs" variant="default" onClick={form.keepEdits}>
                  {tc('areas.form.keepMine')}
                </Button>
              </Group>
            </Alert>
          )}
          <ErrorNotice error={form.error} />
          <Group gap="xs">
            <Text c="dimmed" flex={1}>
              {note}
            </Text>
            {form.isEdited && (
              <Button variant="default" onClick={form.showSaved}>
                {tc('areas.form.discard')}
              </Button>
            )}
            <Button
              type="submit"
              loading={form.isSending}
              disabled={form.hasConflict || !(form.isEdited || savesUnedited)}
            >
              {saveLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Panel>
  );
}
