import { Notice } from '@/components/ui/Notice';
import { listAvoidWarnings } from '@/copy/avoidWarnings';
import type { AvoidViolation } from '@/domain/score/explainScore';

export function AvoidWarnings({ violations }: { violations: readonly AvoidViolation[] }) {
  return listAvoidWarnings(violations).map(({ headline, detail }) =>
    detail ? (
      <Notice key={headline} variant="error" title={headline} message={detail} />
    ) : (
      <Notice key={headline} variant="error" message={headline} />
    ),
  );
}
