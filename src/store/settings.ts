import { z } from 'zod';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { LENGTH_UNITS } from '@/domain/progress/length';
import type { AccountScope } from '@/sync/accountScope';

const settingsSchema = z.object({ lengthUnit: z.enum(LENGTH_UNITS) });

type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore({ addLocalStore }: AccountScope) {
  const { state, updateValue } = addLocalStore<Settings>({
    name: 'settings',
    version: 1,
    schema: settingsSchema,
    initialValue: { lengthUnit: 'cm' },
    isShared: true,
  });

  return {
    state,
    updateSettings: (changes: Partial<Settings>) =>
      updateValue((settings) => ({ ...settings, ...changes })),
  };
}

export function useSettings(): Settings {
  return useStore(useStores().settings.state);
}
