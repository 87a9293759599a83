import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';

import type { LabelAnalysis } from '@/api/schema';
import { UnknownNameSheet } from '@/components/dictionary/UnknownNameSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { editorSubmissionCopy as copy } from '@/copy/editor';
import { getPrintedName } from '@/copy/ingredientNames';

export function UnknownNamesSection({ label }: { label: LabelAnalysis }) {
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const names = [...label.ingredients, ...label.mayContain]
    .filter(({ matchKind }) => matchKind === 'unknown')
    .map(({ name }) => name);
  if (names.length === 0) return null;

  return (
    <>
      <ListSection title={copy.unknownTitle}>
        {[...new Set(names)].map((name) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={QuestionIcon} tone="amber" />}
            title={getPrintedName({ name })}
            subtitle={copy.unknownHint}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ListSection>
      {selectedName !== null && (
        <UnknownNameSheet name={selectedName} onClose={() => setSelectedName(null)} />
      )}
    </>
  );
}
