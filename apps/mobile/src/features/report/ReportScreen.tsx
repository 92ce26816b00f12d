import { ProblemInput, type TaskView } from '@errand/contract';
import { t } from '@errand/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ControlledTextField } from '@/components/ControlledTextField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNotice } from '@/components/ErrorNotice';
import { LiveTask } from '@/components/LiveTask';
import { Outcome } from '@/components/Outcome';
import { SupportContact } from '@/components/SupportContact';
import { TaskReference } from '@/components/TaskDetails';
import { useCommand } from '@/data/useCommand';
import { Button, ChoiceGroup, Column, goBack, ListRow, Notice, Screen } from '@/ui';
import { reasonsFor } from './reasons';

function ReportForm({ task, onSent }: { task: TaskView; onSent: () => void }): ReactNode {
  const side = task.forPartner ? 'partner' : 'customer';
  // Held still, so that a choice does not vanish when the task moves on.
  const [reasons] = useState(() => reasonsFor(task));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ProblemInput),
    defaultValues: { note: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const report = useCommand('reportProblem', { onSuccess: onSent });
  const send = handleSubmit((problem) => report.mutate({ ...problem, taskId: task.id }));

  const footer = (
    <>
      {fieldState.invalid ? <Notice tone="danger" message={t('report.reasonNeeded')} /> : null}
      <ErrorNotice error={report.error} />
      <Button label={t('report.send')} busy={report.isPending} onPress={send} />
    </>
  );
  return (
    <Screen back title={t('report.title')} subtitle={t(`report.private.${side}`)} footer={footer}>
      <ChoiceGroup
        label={t('report.reason')}
        layout="list"
        options={reasons.map((value) => ({ value, label: t(`report.reasons.${side}.${value}`) }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <ControlledTextField
        control={control}
        name="note"
        optional
        multiline
        label={t('report.note')}
        placeholder={t('report.noteExample')}
        limit={ProblemInput.shape.note.unwrap().maxLength ?? undefined}
      />
      <SupportContact />
      <DiscardGuard isDirty={Boolean(formState.dirtyFields.note)} isSaved={false} />
    </Screen>
  );
}

function Report({ task }: { task: TaskView }): ReactNode {
  const [isAdding, setAdding] = useState(false);
  if (isAdding || !task.hasOpenReport) return <ReportForm task={task} onSent={() => setAdding(false)} />;
  return (
    <Screen back footer={<Button label={t('report.backToTask')} onPress={goBack} />}>
      <Outcome name="shield-check" tint="accent" title={t('report.openTitle')} message={t('report.open')} />
      <Column gap="none">
        <ListRow icon="pencil" title={t('report.addMore')} onPress={() => setAdding(true)} />
        <SupportContact />
      </Column>
      <TaskReference task={task} />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  return <LiveTask>{(task) => <Report task={task} />}</LiveTask>;
}
