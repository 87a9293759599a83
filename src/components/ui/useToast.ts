import { createContext, use } from 'react';

import type { ToastOptions } from '@/components/ui/Toast';

export type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside UiProviders');
  return showToast;
}
