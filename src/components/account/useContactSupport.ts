import { openURL } from 'expo-linking';

import { useAppContext } from '@/AppProvider';
import { useToast } from '@/components/ui/useToast';
import { supportCopy } from '@/copy/about';

/** Returns a function that starts an email to support, or shows the address without a mail app. */
export function useContactSupport(): () => void {
  const { supportEmail } = useAppContext().services;
  const showToast = useToast();
  const showAddress = () => showToast({ message: supportCopy.formatNoMailApp(supportEmail) });
  return () => void openURL(`mailto:${supportEmail}`).catch(showAddress);
}
