import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { FlowerIcon } from 'phosphor-react-native/src/icons/Flower';
import { HandSoapIcon } from 'phosphor-react-native/src/icons/HandSoap';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useController } from 'react-hook-form';

import { avoidGroupValues, type AvoidGroup } from '@/api/schema';
import { AvoidTermInput } from '@/components/profile/AvoidTermInput';
import { AvoidTermRow } from '@/components/profile/AvoidTermRow';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import type { IconComponent } from '@/components/ui/iconComponent';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { avoidGroupLabels } from '@/copy/profile';
import { avoidGroupHints, customAvoidCopy } from '@/copy/profileSetup';
import type { AvoidList } from '@/domain/profile/avoidTerms';
import { toggleItem } from '@/domain/toggleItem';

const AVOID_GROUP_ICONS: Record<AvoidGroup, IconComponent> = {
  sulfates: HandSoapIcon,
  silicones: StackIcon,
  fragrance: FlowerIcon,
  protein: BarbellIcon,
  'drying-alcohols': FlaskIcon,
};

export function AvoidFields({ control }: ProfileFieldProps) {
  const { value: avoid, onChange: setAvoid } = useController({ control, name: 'avoid' }).field;
  const { value: customAvoid, onChange: setCustomAvoid } = useController({
    control,
    name: 'customAvoid',
    // Removing a term can bring the draft back within the limit.
    rules: { deps: 'avoidDraft' },
  }).field;

  function setAvoidList(avoidList: AvoidList) {
    setAvoid(avoidList.avoid);
    setCustomAvoid(avoidList.customAvoid);
  }

  return (
    <>
      {avoidGroupValues.map((group) => (
        <OptionCard
          key={group}
          role="checkbox"
          icon={AVOID_GROUP_ICONS[group]}
          title={avoidGroupLabels[group]}
          hint={avoidGroupHints[group]}
          selected={avoid.includes(group)}
          onPress={() => setAvoid(toggleItem(avoid, group))}
        />
      ))}
      <SectionHeader title={customAvoidCopy.title} />
      <AvoidTermInput
        control={control}
        avoidList={{ avoid, customAvoid }}
        onChange={setAvoidList}
      />
      {customAvoid.length > 0 && (
        <ListCard>
          {customAvoid.map((term) => (
            <AvoidTermRow
              key={term}
              term={term}
              onRemove={() => setCustomAvoid(toggleItem(customAvoid, term))}
            />
          ))}
        </ListCard>
      )}
      <Notice message={customAvoidCopy.allergyNotice} />
    </>
  );
}
