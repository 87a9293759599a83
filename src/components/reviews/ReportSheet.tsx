import { useState } from 'react';

import { reportReasonValues, type ReportReason } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { CheckIndicator } from '@/components/ui/Checkbox';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { reportReasonCopy, reviewFeedbackCopy as copy } from '@/copy/reviewFeedback';

interface ReportSheetProps {
  onSubmit: (reason: ReportReason) => void;
  onClose: () => void;
}

/** A report cannot be withdrawn, so choosing a reason does not send it. */
export function ReportSheet({ onSubmit, onClose }: ReportSheetProps) {
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  return (
    <Sheet {...copy.reportSheet} visible onClose={onClose}>
      <DividedList>
        {reportReasonValues.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            title={reportReasonCopy[reason].title}
            subtitle={reportReasonCopy[reason].hint}
            trailing={<CheckIndicator checked={reason === selectedReason} />}
            haptic="selection"
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </DividedList>
      <Button
        label={copy.sendReport}
        disabled={selectedReason === null}
        onPress={() => selectedReason && onSubmit(selectedReason)}
      />
    </Sheet>
  );
}
