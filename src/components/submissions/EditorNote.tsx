import { ChatTeardropTextIcon } from 'phosphor-react-native/src/icons/ChatTeardropText';

import { Notice } from '@/components/ui/Notice';
import { submissionsCopy as copy } from '@/copy/submissions';

export function EditorNote({ reason }: { reason: string }) {
  return (
    <Notice
      variant="warning"
      icon={ChatTeardropTextIcon}
      title={copy.editorNote}
      message={reason}
    />
  );
}
