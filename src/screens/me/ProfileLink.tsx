import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { meCopy } from '@/copy/me';
import { describePorosity } from '@/copy/profile';
import { profileSummaryCopy } from '@/copy/profileSummary';
import { useProfile } from '@/store/profile';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

export function ProfileLink() {
  const { navigate } = useNavigation();
  const { profile } = useProfile();
  if (!profile) return <ProfilePrompt />;

  const { overline, describePattern } = profileSummaryCopy;
  return (
    <Pressable
      aria-label={joinLabels(
        overline,
        describePattern(profile),
        describePorosity(profile.porosity),
      )}
      accessibilityHint={meCopy.openProfile}
      onPress={() => navigate('HairProfile')}
    >
      <ProfileCard profile={profile}>
        <View style={styles.action}>
          <Text variant="label" color="onDarkSecondary" style={styles.actionLabel}>
            {meCopy.openProfile}
          </Text>
          <CaretRightIcon size={16} color={colors.onDarkSecondary} />
        </View>
      </ProfileCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actionLabel: { flex: 1 },
});
