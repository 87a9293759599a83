import { BandaidsIcon } from 'phosphor-react-native/src/icons/Bandaids';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { SpiralIcon } from 'phosphor-react-native/src/icons/Spiral';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';

import type { Goal } from '@/api/schema';
import type { IconComponent } from '@/components/ui/iconComponent';

export const GOAL_ICONS: Record<Goal, IconComponent> = {
  moisture: DropIcon,
  definition: SpiralIcon,
  growth: PlantIcon,
  'frizz-control': WavesIcon,
  volume: CloudIcon,
  repair: BandaidsIcon,
};
