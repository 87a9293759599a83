import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { porosityValues, type Porosity } from '@/api/schema';
import { PorosityQuiz } from '@/components/profile/PorosityQuiz';
import { PorosityArt } from '@/components/profile/TraitArt';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { porosityQuizCopy } from '@/copy/porosityQuiz';
import { describePorosity } from '@/copy/profile';
import { porosityHints } from '@/copy/profileSetup';

export function PorosityField({ control }: ProfileFieldProps) {
  const { value, onChange } = useController({ control, name: 'porosity' }).field;
  const [isQuizOpen, setIsQuizOpen] = useState(false);

  function acceptQuizResult(porosity: Porosity) {
    onChange(porosity);
    setIsQuizOpen(false);
  }

  return (
    <>
      {porosityValues.map((porosity) => (
        <OptionCard
          key={porosity}
          title={describePorosity(porosity)}
          hint={porosityHints[porosity]}
          art={<PorosityArt porosity={porosity} />}
          selected={porosity === value}
          onPress={() => onChange(porosity)}
        />
      ))}
      <ListCard>
        <ListRow
          {...porosityQuizCopy.open}
          icon={QuestionIcon}
          onPress={() => setIsQuizOpen(true)}
        />
      </ListCard>
      <Sheet
        visible={isQuizOpen}
        title={porosityQuizCopy.title}
        onClose={() => setIsQuizOpen(false)}
      >
        <PorosityQuiz onAccept={acceptQuizResult} />
      </Sheet>
    </>
  );
}
