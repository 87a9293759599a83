import type { LabelAnalysis } from '@/api/schema';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { claimsCopy as copy, describeClaimCheck } from '@/copy/claims';

import { CheckRow } from './CheckRow';

export function ClaimsSection({ label }: { label: LabelAnalysis }) {
  if (label.claimChecks.length === 0) return null;

  return (
    <ListSection title={copy.title}>
      {label.claimChecks.map((check) => (
        <CheckRow
          key={check.claim}
          title={<Text variant="quote">{copy.formatClaim(check.claim)}</Text>}
          status={check.status}
          statusLabel={copy.statusLabels[check.status]}
          evidence={describeClaimCheck(check, label)}
        />
      ))}
    </ListSection>
  );
}
