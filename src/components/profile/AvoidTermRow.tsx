import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { useAvoidTermPreview } from '@/components/profile/useAvoidTermPreview';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { customAvoidCopy as copy } from '@/copy/profileSetup';

export function AvoidTermRow({ term, onRemove }: { term: string; onRemove: () => void }) {
  const { message, hasNoMatch } = useAvoidTermPreview(term);
  return (
    <ListRow
      title={term}
      subtitle={message}
      leading={
        hasNoMatch ? (
          <IconCircle icon={QuestionIcon} tone="amber" />
        ) : (
          <IconCircle icon={ProhibitIcon} />
        )
      }
      trailing={
        <IconButton
          variant="plain"
          icon={XIcon}
          aria-label={copy.formatRemove(term)}
          onPress={onRemove}
        />
      }
    />
  );
}
