import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';

import { useContactSupport } from '@/components/account/useContactSupport';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { supportCopy } from '@/copy/about';
import { recoveryCopy as copy } from '@/copy/recovery';

export function ErrorRecovery({ onRestart }: { onRestart: () => void }) {
  const contactSupport = useContactSupport();
  useAnnouncement(copy.message);
  return (
    <Screen>
      <EmptyState
        icon={WrenchIcon}
        title={copy.title}
        emphasis={copy.emphasis}
        message={copy.message}
        action={{ label: copy.restart, icon: ArrowClockwiseIcon, onPress: onRestart }}
        secondaryAction={{ label: supportCopy.contact, onPress: contactSupport }}
      />
    </Screen>
  );
}
