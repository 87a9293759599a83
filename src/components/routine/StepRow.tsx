import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/components/product/ProductImage';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListRow } from '@/components/ui/ListRow';
import { actionLabels, routinesCopy } from '@/copy/routines';
import type { StepDraft } from '@/domain/routines/stepChanges';
import { colors } from '@/theme/colors';

import { ACTION_ICONS } from './actionIcons';

export const STEP_IMAGE_SIZE = 46;

interface StepRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle'> {
  step: StepDraft;
  /** A further line under the product and the text. */
  detail?: string;
}

export function StepRow({ step, detail, ...props }: StepRowProps) {
  const title = actionLabels[step.action];
  const productName = step.productId && (step.product?.name ?? routinesCopy.unavailableProduct);
  const lines = [productName, step.text, detail].filter(Boolean);
  return (
    <ListRow
      {...props}
      aria-label={joinLabels(title, ...lines)}
      title={title}
      subtitle={lines.join('\n')}
      leading={<StepImage step={step} />}
    />
  );
}

function StepImage({ step }: { step: StepDraft }) {
  if (step.product) return <ProductImage product={step.product} size={STEP_IMAGE_SIZE} />;

  const Icon = ACTION_ICONS[step.action];
  return (
    <View aria-hidden style={styles.iconTile}>
      <Icon size={STEP_IMAGE_SIZE / 2} color={colors.link} weight="duotone" />
    </View>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    width: STEP_IMAGE_SIZE,
    height: STEP_IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STEP_IMAGE_SIZE / 4,
    backgroundColor: colors.accentTint,
  },
});
