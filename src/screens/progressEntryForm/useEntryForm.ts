import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAppContext, useStores } from '@/AppProvider';
import { getLaterDate, type CalendarDate } from '@/domain/calendarDate';
import { listEarlierEntries } from '@/domain/progress/entries';
import type { RootStackParamList } from '@/navigation/routes';
import { useProgressEntries } from '@/store/progress';
import { useSettings } from '@/store/settings';

import {
  createEntryFormSchema,
  formatLengthInput,
  type EntryFormInput,
  type EntryFormOutput,
} from './entryFormSchema';

export function useEntryForm(params: RootStackParamList['ProgressEntryForm'], today: CalendarDate) {
  const { generateId } = useAppContext().services;
  const { progress } = useStores();
  const { lengthUnit } = useSettings();
  const [storedEntry] = useState(() =>
    params?.entryId ? progress.getRecord(params.entryId) : undefined,
  );
  // The id is generated once, so that a repeated save overwrites the same entry.
  const [identity] = useState(() => ({
    id: storedEntry?.id ?? generateId(),
    createdAt: storedEntry?.createdAt ?? new Date().toISOString(),
  }));
  const storedLengthCm = storedEntry?.lengthCm ?? null;
  // After a change of time zone, a stored date can be later than today.
  const maxDate = getLaterDate(storedEntry?.date ?? today, today);

  const form = useForm<EntryFormInput, unknown, EntryFormOutput>({
    resolver: zodResolver(createEntryFormSchema({ maxDate, lengthUnit, storedLengthCm })),
    mode: 'onTouched',
    defaultValues: {
      date: storedEntry?.date ?? today,
      photoIds: storedEntry?.photoIds ?? [],
      moisture: storedEntry?.moisture ?? null,
      definition: storedEntry?.definition ?? null,
      frizz: storedEntry?.frizz ?? null,
      hairLength: formatLengthInput(storedLengthCm, lengthUnit),
      note: storedEntry?.note ?? '',
      products: storedEntry?.products ?? params?.products ?? [],
    },
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const earlierEntries = listEarlierEntries(useProgressEntries(), { ...identity, date });

  function saveEntry({ hairLength: lengthCm, ...values }: EntryFormOutput) {
    const productIds = values.products.map(({ id }) => id);
    return progress.saveRecord({ ...identity, ...values, lengthCm, productIds });
  }

  return { form, isEditing: storedEntry !== undefined, maxDate, earlierEntries, saveEntry };
}
