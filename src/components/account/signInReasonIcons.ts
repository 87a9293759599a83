import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';

import type { IconComponent } from '@/components/ui/iconComponent';
import type { SignInReason } from '@/store/signInPrompt';

export const SIGN_IN_REASON_ICONS: Record<SignInReason, IconComponent> = {
  scan: BarcodeIcon,
  score: SparkleIcon,
  favorite: HeartIcon,
  routine: ListChecksIcon,
  progress: ChartLineUpIcon,
  review: StarIcon,
  submit: PackageIcon,
};
