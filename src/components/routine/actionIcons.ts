import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { ShowerIcon } from 'phosphor-react-native/src/icons/Shower';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SpiralIcon } from 'phosphor-react-native/src/icons/Spiral';
import { SprayBottleIcon } from 'phosphor-react-native/src/icons/SprayBottle';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';

import type { StepAction } from '@/api/schema';
import type { IconComponent } from '@/components/ui/iconComponent';

export const ACTION_ICONS: Record<StepAction, IconComponent> = {
  cleanse: ShowerIcon,
  condition: WavesIcon,
  treat: SparkleIcon,
  'leave-in': SprayBottleIcon,
  style: SpiralIcon,
  seal: EyedropperIcon,
};
