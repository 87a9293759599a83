import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { EqualsIcon } from 'phosphor-react-native/src/icons/Equals';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';

import type { LabelAnalysis } from '@/api/schema';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { labelChangesCopy as copy } from '@/copy/editor';
import { getPrintedName } from '@/copy/ingredientNames';
import { compareLabels, type LabelChange } from '@/domain/labelChanges';

const MARKERS = {
  added: { icon: PlusCircleIcon, tone: 'green' },
  removed: { icon: MinusCircleIcon, tone: 'red' },
} as const;

interface LabelChangesSectionProps {
  previousLabel: LabelAnalysis;
  nextLabel: LabelAnalysis;
}

export function LabelChangesSection({ previousLabel, nextLabel }: LabelChangesSectionProps) {
  const { added, removed, isReordered } = compareLabels(previousLabel, nextLabel);
  const isUnchanged = added.length + removed.length === 0 && !isReordered;

  return (
    <ListSection title={copy.title} detail={copy.formatCounts(added.length, removed.length)}>
      {renderChanges('added', added)}
      {renderChanges('removed', removed)}
      {isReordered && <ListRow icon={ArrowsDownUpIcon} {...copy.reordered} />}
      {isUnchanged && <ListRow icon={EqualsIcon} {...copy.unchanged} />}
    </ListSection>
  );
}

function renderChanges(kind: keyof typeof MARKERS, changes: LabelChange[]) {
  return changes.map((change, index) => (
    <ListRow
      key={index}
      leading={<IconCircle {...MARKERS[kind]} />}
      title={getPrintedName(change.item)}
      subtitle={copy.describeChange(kind, change)}
    />
  ));
}
