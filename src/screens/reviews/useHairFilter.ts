import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { curlPatternValues, type HairType } from '@/api/schema';
import { useMemberAction } from '@/components/account/useMemberAction';
import { isSimilarHair } from '@/domain/reviews';
import { useProfile } from '@/store/profile';

/** The "hair like mine" filter. Turning it on asks for a sign-in and a profile where needed. */
export function useHairFilter() {
  const { navigate } = useNavigation();
  const { profile, status } = useProfile();
  const [isEnabled, setIsEnabled] = useState(false);

  const enableFilter = useMemberAction('review', () => {
    setIsEnabled(true);
    if (status === 'missing') navigate('ProfileSetup');
  });

  return {
    filter: isEnabled && profile ? buildFilter(profile) : null,
    isAvailable: status === 'ready' || status === 'missing',
    enableFilter,
    disableFilter: () => setIsEnabled(false),
  };
}

export type HairFilter = ReturnType<typeof useHairFilter>;

function buildFilter(hairType: HairType) {
  const { porosity } = hairType;
  const curlPatterns = curlPatternValues.filter((curlPattern) =>
    isSimilarHair(hairType, { curlPattern, porosity }),
  );
  return { curlPatterns, porosity };
}
