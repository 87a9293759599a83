import { StyleSheet, View } from 'react-native';

import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { mySubmissionsCopy } from '@/copy/submissions';
import { countSubmissions, MAX_PENDING_SUBMISSION_COUNT } from '@/domain/submissions';
import type { SubmissionEntry } from '@/store/submissions';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const copy = mySubmissionsCopy.summary;

/** Sums up the member's submissions, and shows how much of the pending limit they use. */
export function ContributionsCard({ entries }: { entries: SubmissionEntry[] }) {
  const pendingCount = countSubmissions(entries, 'pending');

  return (
    <FeatureCard overline={copy.formatOverline(entries.length)} title={getHeadline(entries)}>
      <View aria-hidden style={styles.meter}>
        {Array.from({ length: MAX_PENDING_SUBMISSION_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index >= pendingCount && styles.unused]} />
        ))}
      </View>
      <Text variant="small" color="onDarkSecondary">
        {copy.describePendingCount(pendingCount)}
      </Text>
    </FeatureCard>
  );
}

function getHeadline(entries: SubmissionEntry[]): string {
  const fixCount = countSubmissions(entries, 'rejected', 'failed');
  if (fixCount > 0) return copy.describeFixCount(fixCount);
  const publishedCount = countSubmissions(entries, 'published');
  if (publishedCount > 0) return copy.describePublishedCount(publishedCount);
  return countSubmissions(entries, 'pending') > 0 ? copy.noneDecided : copy.noneSent;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.capsule, backgroundColor: colors.accentLight },
  unused: { opacity: 0.22 },
});
