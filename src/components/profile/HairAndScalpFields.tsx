import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useController } from 'react-hook-form';

import { densityValues, scalpValues, thicknessValues, type Scalp } from '@/api/schema';
import { OptionTileGroup } from '@/components/profile/OptionTileGroup';
import { DensityArt, ThicknessArt } from '@/components/profile/TraitArt';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { densityLabels, scalpLabels, thicknessLabels } from '@/copy/profile';
import { densityHints, hairAndScalpCopy, scalpHints, thicknessHints } from '@/copy/profileSetup';

const SCALP_ICONS = { dry: SunIcon, balanced: LeafIcon, oily: DropIcon };

export function HairAndScalpFields({ control }: ProfileFieldProps) {
  const density = useController({ control, name: 'density' }).field;
  const thickness = useController({ control, name: 'thickness' }).field;
  const scalp = useController({ control, name: 'scalp' }).field;

  return (
    <>
      <OptionTileGroup
        {...hairAndScalpCopy.density}
        values={densityValues}
        labels={densityLabels}
        hints={densityHints}
        renderArt={(value, color) => <DensityArt density={value} color={color} />}
        selectedValue={density.value}
        onChange={density.onChange}
      />
      <OptionTileGroup
        {...hairAndScalpCopy.thickness}
        values={thicknessValues}
        labels={thicknessLabels}
        hints={thicknessHints}
        renderArt={(value, color) => <ThicknessArt thickness={value} color={color} />}
        selectedValue={thickness.value}
        onChange={thickness.onChange}
      />
      <OptionTileGroup
        {...hairAndScalpCopy.scalp}
        values={scalpValues}
        labels={scalpLabels}
        hints={scalpHints}
        renderArt={renderScalpIcon}
        selectedValue={scalp.value}
        onChange={scalp.onChange}
      />
    </>
  );
}

function renderScalpIcon(scalp: Scalp, color: string) {
  const Icon = SCALP_ICONS[scalp];
  return <Icon size={40} color={color} weight="thin" />;
}
