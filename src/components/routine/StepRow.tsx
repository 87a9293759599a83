import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/components/product/ProductImage';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { actionLabels, routinesCopy } from '@/copy/routines';
import type { StepDraft } from '@/domain/routines/stepChanges';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { ACTION_ICONS } from './actionIcons';

export const STEP_IMAGE_SIZE = 46;

interface StepRowProps {
  step: StepDraft;
  /** A further line under the product and the text. */
  detail?: string;
  /** Overlays the image. */
  marker?: ReactNode;
  trailing?: ReactNode;
}

/** To make it a control, wrap it in a Pressable whose label is `describeStep(step)`. */
export function StepRow({ step, detail, marker, trailing }: StepRowProps) {
  const productName = getProductName(step);
  return (
    <View style={styles.row}>
      <View>
        <StepImage step={step} />
        {marker}
      </View>
      <View style={styles.lines}>
        <Text variant="heading">{actionLabels[step.action]}</Text>
        {productName !== null && (
          <Text variant="caption" color={step.text ? 'primary' : 'secondary'} numberOfLines={3}>
            {productName}
          </Text>
        )}
        {step.text !== '' && (
          <Text variant="caption" color="secondary">
            {step.text}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="caption" color="link">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function describeStep(step: StepDraft): string {
  return joinLabels(actionLabels[step.action], getProductName(step), step.text);
}

function getProductName({ productId, product }: StepDraft): string | null {
  return productId === null ? null : (product?.name ?? routinesCopy.unavailableProduct);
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 1 },
  iconTile: {
    width: STEP_IMAGE_SIZE,
    height: STEP_IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STEP_IMAGE_SIZE / 4,
    backgroundColor: colors.accentTint,
  },
});
