import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AppContext, Stores } from './appContext';

const ReactAppContext = createContext<AppContext | null>(null);

export function AppProvider({ context, children }: { context: AppContext; children: ReactNode }) {
  return (
    <ReactAppContext value={context}>
      <QueryClientProvider client={context.queryClient}>{children}</QueryClientProvider>
    </ReactAppContext>
  );
}

/** Returns what lasts for the app's lifetime: the device services, the API clients and auth. */
export function useAppContext(): AppContext {
  const context = use(ReactAppContext);
  if (!context) throw new Error('useAppContext must be called inside AppProvider');
  return context;
}

/** Returns the current account's stores. Sign-in and sign-out replace them. */
export function useStores(): Stores {
  return useStore(useAppContext().account).stores;
}
