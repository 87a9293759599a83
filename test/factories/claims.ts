import type { ClaimCheck } from '@/api/schema';

export function createClaimCheck(overrides: Partial<ClaimCheck> = {}): ClaimCheck {
  return {
    claim: 'Repairing',
    kind: 'repair',
    status: 'unsupported',
    reason: 'absent',
    evidence: [],
    freeOfGroup: null,
    ...overrides,
  };
}
