import { isRefusal, type ManagedArea } from '@errand/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { type FormValues, useValidForm, type ValidForm } from '@/components/useValidForm';
import { useUnsaved } from '../LeaveGuard';

export interface SettingsForm<Values extends FormValues> extends ValidForm<Values> {
  isEdited: boolean;
  /** Someone else saved these same settings during the edit. Saving waits for a choice between the two. */
  hasConflict: boolean;
  showSaved(): void;
  keepEdits(): void;
}

/** A form for one part of an area. It follows other people's changes until it is edited, and never hides one after. */
export function useSettingsForm<Values extends FormValues, Parsed>(
  area: ManagedArea,
  schema: z.ZodType<Parsed, Values>,
  valuesOf: (area: ManagedArea) => NoInfer<Values>,
  save: (parsed: Parsed) => Promise<ManagedArea>,
): SettingsForm<Values> {
  const saved = JSON.stringify(valuesOf(area));
  const [base, setBase] = useState(saved);
  const [overtaken, setOvertaken] = useState<unknown>(null);

  function rebase(values: string): void {
    setBase(values);
    setOvertaken(null);
  }

  function show(latest: ManagedArea): void {
    form.fields.setValues(valuesOf(latest));
    rebase(JSON.stringify(valuesOf(latest)));
  }

  const form: ValidForm<Values> = useValidForm(schema, valuesOf(area), async (parsed) => {
    if (saved !== base) return;
    await save(parsed).then(show, (error: unknown) =>
      isRefusal(error, 'area_changed') ? setOvertaken(error) : Promise.reject(error),
    );
  });
  const isEdited = JSON.stringify(form.fields.values) !== base;
  const hasConflict = isEdited && saved !== base && !form.isSending;
  useUnsaved(isEdited);

  const follow = useEffectEvent(() => show(area));
  const isBehind = !isEdited && saved !== base;
  useEffect(() => void (isBehind && follow()), [isBehind]);

  return {
    ...form,
    error: hasConflict ? null : (form.error ?? overtaken),
    isEdited,
    hasConflict,
    showSaved: () => show(area),
    keepEdits: () => rebase(saved),
  };
}
