import type { ProductStatus, Submission } from '@/api/schema';

/** The server enforces this limit. The app only explains it. */
export const MAX_PENDING_SUBMISSION_COUNT = 10;

/** The server's status, or `queued` before it answers, or `failed` if it refused the request. */
export type SubmissionState = ProductStatus | 'queued' | 'failed';

interface SubmissionEntry {
  record: Submission;
  status: 'synced' | 'pending' | 'failed';
}

export function getSubmissionState({ record, status }: SubmissionEntry): SubmissionState {
  if (status === 'synced') return record.status;
  return status === 'pending' ? 'queued' : 'failed';
}

export function countSubmissions(
  entries: readonly SubmissionEntry[],
  ...states: SubmissionState[]
): number {
  return entries.filter((entry) => states.includes(getSubmissionState(entry))).length;
}

/** Returns the unpublished submissions and then the published ones, each newest first. */
export function sortSubmissions<TEntry extends SubmissionEntry>(entries: Iterable<TEntry>) {
  const getRank = (entry: TEntry) => (getSubmissionState(entry) === 'published' ? 1 : 0);
  const getTime = (entry: TEntry) => Date.parse(entry.record.submittedAt);
  return [...entries].sort(
    (first, second) => getRank(first) - getRank(second) || getTime(second) - getTime(first),
  );
}
