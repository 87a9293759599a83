import { useNavigation } from '@react-navigation/native';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { useState } from 'react';

import { productCategoryValues, type ScoringRules } from '@/api/schema';
import { useMemberAction } from '@/components/account/useMemberAction';
import { ProductImage } from '@/components/product/ProductImage';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { joinLabels } from '@/components/ui/joinLabels';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { categoryLabels } from '@/copy/catalog';
import { guestCopy } from '@/copy/guest';
import { profilePromptCopy } from '@/copy/profile';
import { searchFiltersCopy as copy } from '@/copy/search';
import type { SearchFilters } from '@/store/productSearch';
import { useProfile } from '@/store/profile';
import { useScoringModel } from '@/store/scores';

const TOP_MIN_SCORE = 90;

const CATEGORY_OPTIONS = [
  { value: undefined, label: copy.allCategories, icon: SquaresFourIcon },
  ...productCategoryValues.map((category) => {
    const label = categoryLabels[category];
    const leading = <ProductImage product={{ brand: label, category, imageUrl: null }} size={38} />;
    return { value: category, label, leading };
  }),
];

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps) {
  const { category, minScore, excludeAvoided } = filters;
  const navigation = useNavigation();
  const profileStatus = useProfile().status;
  const rules = useScoringModel()?.rules;
  const [openSheet, setOpenSheet] = useState<'category' | 'minScore' | 'profile' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isScoringUnavailable = !rules || ['loading', 'unavailable'].includes(profileStatus);

  const runWithProfile = useMemberAction('score', (action: () => void) =>
    profileStatus === 'missing' ? setOpenSheet('profile') : action(),
  );

  function toggleExcludeAvoided() {
    onChange({ ...filters, excludeAvoided: excludeAvoided ? undefined : true });
  }

  function openProfileSetup() {
    closeSheet();
    navigation.navigate('ProfileSetup');
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={category ? categoryLabels[category] : copy.category}
          aria-label={joinLabels(copy.category, category && categoryLabels[category])}
          trailing="dropdown"
          selected={category !== undefined}
          onPress={() => setOpenSheet('category')}
        />
        <Chip
          label={minScore === undefined ? copy.anyScore : copy.formatMinScore(minScore)}
          trailing="dropdown"
          selected={minScore !== undefined}
          disabled={isScoringUnavailable}
          onPress={() => runWithProfile(() => setOpenSheet('minScore'))}
        />
        <Chip
          role="checkbox"
          label={copy.excludeAvoided}
          selected={excludeAvoided}
          disabled={isScoringUnavailable}
          onPress={() => runWithProfile(toggleExcludeAvoided)}
        />
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'category'}
        onClose={closeSheet}
        title={copy.category}
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(value) => onChange({ ...filters, category: value })}
      />
      <OptionSheet
        visible={openSheet === 'minScore'}
        onClose={closeSheet}
        title={copy.minScore}
        options={rules ? listMinScoreOptions(rules) : []}
        value={minScore}
        onChange={(value) => onChange({ ...filters, minScore: value })}
      />
      <ConfirmSheet
        visible={openSheet === 'profile'}
        onClose={closeSheet}
        icon={SparkleIcon}
        title={profilePromptCopy.missing.title}
        message={profilePromptCopy.missing.message}
        confirmLabel={profilePromptCopy.buildProfile}
        cancelLabel={guestCopy.notNow}
        onConfirm={openProfileSetup}
      />
    </>
  );
}

function listMinScoreOptions({ okMinScore, greatMatchMinScore }: ScoringRules) {
  const hints = copy.minScoreHints;
  const createOption = (value: number, hint: string) => ({
    value,
    hint,
    label: copy.formatMinScore(value),
  });
  return [
    { value: undefined, label: copy.anyScore, hint: hints.any },
    createOption(okMinScore, hints.ok),
    createOption(greatMatchMinScore, hints.great),
    createOption(TOP_MIN_SCORE, hints.top),
  ];
}
