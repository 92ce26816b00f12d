import { AreaName, isRefusal } from '@errand/contract';
import { isCurrency } from '@errand/domain';
import { describeError, locale } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Button, Select, Stack, TextInput } from '@mantine/core';
import { getAllTimezones } from 'countries-and-timezones';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { Page, Panel } from '@/components/Page';
import { announce, ErrorNotice } from '@/components/states';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';
import { BoundaryEditor } from './boundary/BoundaryEditor';
import { useBoundaryDraft } from './boundary/useBoundaryDraft';
import { Columns } from './Columns';
import { AFTER_SAVING, LeaveGuard, useUnsaved } from './LeaveGuard';
import { SetupSteps } from './SetupSteps';

const Details = z.object({ areaName: AreaName, timezone: z.string().min(1), currency: z.string().min(1) });

// Browsers list some zones only by former names, such as Asia/Calcutta.
const timezones = Object.keys(getAllTimezones())
  .filter((zone) => zone.includes('/') && !zone.startsWith('Etc/'))
  .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

const currencyNames = new Intl.DisplayNames(locale, { type: 'currency' });
const currencies = Intl.supportedValuesOf('currency')
  .filter(isCurrency)
  .map((code) => ({ value: code, label: `${code} · ${currencyNames.of(code)}` }));

export function NewAreaPage(): ReactNode {
  const navigate = useNavigate();
  const create = useCommand('createArea');
  const [isBoundaryWanted, setBoundaryWanted] = useState(false);

  const form = useValidForm(Details, { areaName: '', timezone: '', currency: '' }, async (details) => {
    setBoundaryWanted(true);
    if (!draft.upload) return;
    try {
      const area = await create.mutateAsync({ ...details, ...draft.upload });
      announce(tc('areas.create.done', { name: area.name }));
      await navigate(`/areas/${area.id}?tab=places`, { replace: true, state: AFTER_SAVING });
    } catch (error) {
      if (!isRefusal(error, 'area_name_taken')) throw error;
      fields.setFieldError('areaName', describeError(error));
    }
  });
  const { fields } = form;
  const draft = useBoundaryDraft(fields.values.timezone);
  useUnsaved(fields.isDirty() || draft.isStarted);

  const choice = { searchable: true, allowDeselect: false, nothingFoundMessage: tc('areas.create.noOption') };
  return (
    <Page title={tc('areas.create.title')} description={tc('areas.create.description')}>
      <Panel>
        <SetupSteps />
      </Panel>
      <Columns split={4}>
        <Panel title={tc('areas.create.details')}>
          <form noValidate onSubmit={form.submit}>
            <Stack>
              <TextInput
                label={tc('areas.create.name')}
                description={tc('areas.create.nameHint')}
                autoComplete="off"
                {...fields.getInputProps('areaName')}
              />
              <Select
                label={tc('areas.create.timezone')}
                description={tc('areas.create.timezoneHint')}
                data={timezones}
                {...choice}
                {...fields.getInputProps('timezone')}
              />
              <Select
                label={tc('areas.create.currency')}
                data={currencies}
                {...choice}
                {...fields.getInputProps('currency')}
              />
              <ErrorNotice error={form.error} />
              <Button type="submit" loading={form.isSending} disabled={draft.isChecking}>
                {tc('areas.create.submit')}
              </Button>
            </Stack>
          </form>
        </Panel>
        <BoundaryEditor draft={draft} isWanted={isBoundaryWanted} />
      </Columns>
      <LeaveGuard />
    </Page>
  );
}
