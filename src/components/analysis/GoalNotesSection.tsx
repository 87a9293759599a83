import type { ClaimStatus, Goal, LabelAnalysis } from '@/api/schema';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { describeClaimCheck, goalNotesCopy as copy } from '@/copy/claims';
import { goalLabels } from '@/copy/profile';

import { CheckRow } from './CheckRow';

interface GoalNote {
  goal: Goal;
  status: ClaimStatus;
  evidence: string;
}

/** Covers the goals that no scoring rule does. The others appear among the score's reasons. */
export function GoalNotesSection({ label, goals }: { label: LabelAnalysis; goals: Goal[] }) {
  const notes = goals.flatMap((goal) => findGoalNote(goal, label) ?? []);
  if (notes.length === 0) return null;

  return (
    <ListSection title={copy.title} detail={copy.detail}>
      {notes.map(({ goal, status, evidence }) => (
        <CheckRow
          key={goal}
          title={<Text variant="heading">{goalLabels[goal]}</Text>}
          status={status}
          statusLabel={copy.statusLabels[status]}
          evidence={evidence}
        />
      ))}
    </ListSection>
  );
}

function findGoalNote(goal: Goal, label: LabelAnalysis): GoalNote | undefined {
  if (goal === 'growth') return { goal, status: 'unverifiable', evidence: copy.growth };
  const check = label.goalChecks.find(({ kind }) => kind === goal);
  return check && { goal, status: check.status, evidence: describeClaimCheck(check, label) };
}
