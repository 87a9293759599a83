import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { View } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { flagLabels } from '@/copy/catalog';
import type { IngredientFlag } from '@/domain/score/flagIngredients';
import { tones } from '@/theme/colors';

const FLAG_ICONS: Record<IngredientFlag, IconComponent> = {
  green: CheckCircleIcon,
  amber: MinusCircleIcon,
  red: XCircleIcon,
  grey: QuestionIcon,
};

export function FlagIcon({ flag, size = 22 }: { flag: IngredientFlag; size?: number }) {
  const Icon = FLAG_ICONS[flag];
  return (
    <View accessible role="img" aria-label={flagLabels[flag]}>
      <Icon size={size} color={tones[flag].graphic} weight="fill" />
    </View>
  );
}
