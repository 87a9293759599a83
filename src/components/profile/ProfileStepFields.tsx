import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvoidFields } from '@/components/profile/AvoidFields';
import { CurlPatternField } from '@/components/profile/CurlPatternField';
import { GoalsField } from '@/components/profile/GoalsField';
import { HairAndScalpFields } from '@/components/profile/HairAndScalpFields';
import { PorosityField } from '@/components/profile/PorosityField';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { profileStepCopy } from '@/copy/profileSetup';
import type { ProfileStep } from '@/domain/profile/steps';
import { spacing } from '@/theme/layout';

const FIELDS_BY_STEP: Record<ProfileStep, ComponentType<ProfileFieldProps>> = {
  curlPattern: CurlPatternField,
  porosity: PorosityField,
  hairAndScalp: HairAndScalpFields,
  goals: GoalsField,
  avoid: AvoidFields,
};

/** The question and the controls of one step. */
export function ProfileStepFields({ step, control }: ProfileFieldProps & { step: ProfileStep }) {
  const { title, emphasis, message } = profileStepCopy[step];
  const Fields = FIELDS_BY_STEP[step];
  useAnnouncement(title);

  return (
    <FadeIn key={step} style={styles.step}>
      <View style={styles.question}>
        <Title align="center" emphasis={emphasis}>
          {title}
        </Title>
        <Text variant="small" color="secondary" align="center">
          {message}
        </Text>
      </View>
      <Fields control={control} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  question: { gap: spacing.xs, marginVertical: spacing.xs },
});
