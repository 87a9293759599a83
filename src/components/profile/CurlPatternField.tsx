import { useController } from 'react-hook-form';

import { curlPatternValues } from '@/api/schema';
import { CurlPatternArt } from '@/components/art/CurlPatternArt';
import { OptionTileGroup } from '@/components/profile/OptionTileGroup';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { curlFamilyLabels, curlPatternHints } from '@/copy/profileSetup';
import { CURL_FAMILIES, getCurlFamily } from '@/domain/profile/analysis';

export function CurlPatternField({ control }: ProfileFieldProps) {
  const { value, onChange } = useController({ control, name: 'curlPattern' }).field;
  return CURL_FAMILIES.map((family) => (
    <OptionTileGroup
      key={family}
      title={curlFamilyLabels[family]}
      values={curlPatternValues.filter((pattern) => getCurlFamily(pattern) === family)}
      hints={curlPatternHints}
      renderArt={(pattern, color) => <CurlPatternArt pattern={pattern} size={62} color={color} />}
      selectedValue={value}
      onChange={onChange}
    />
  ));
}
