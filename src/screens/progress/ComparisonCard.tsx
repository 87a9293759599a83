import { useNavigation } from '@react-navigation/native';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { Photo } from '@/components/photos/Photo';
import { BeforeAfterSlider } from '@/components/progress/BeforeAfterSlider';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { progressComparisonCopy as copy } from '@/copy/progressComparison';
import {
  chooseDefaultComparison,
  getComparedPhotoIds,
  listEntryPhotos,
} from '@/domain/progress/photoComparison';
import { radii, spacing } from '@/theme/layout';

/** The width that fits the button beside the privacy badge. */
const MIN_OVERLAY_WIDTH = 290;

interface ComparisonCardProps {
  entries: readonly ProgressEntry[];
  /** The source of the two photos, unless it has fewer. */
  rangeEntries: readonly ProgressEntry[];
}

export function ComparisonCard({ entries, rangeEntries }: ComparisonCardProps) {
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrow(MIN_OVERLAY_WIDTH);
  const comparison = chooseDefaultComparison(rangeEntries) ?? chooseDefaultComparison(entries);
  if (!comparison) {
    const [photo] = listEntryPhotos(entries);
    return photo ? <FirstPhotoCard photoId={photo.photoId} /> : null;
  }

  const openComparison = () => navigate('ProgressComparison', getComparedPhotoIds(comparison));
  return (
    <View style={styles.section}>
      <BeforeAfterSlider comparison={comparison} style={styles.slider} />
      {isNarrow ? (
        <Button
          compact
          variant="secondary"
          icon={ImagesIcon}
          label={copy.choosePhotos}
          onPress={openComparison}
        />
      ) : (
        <Pressable
          aria-label={copy.choosePhotos}
          onPress={openComparison}
          style={styles.chooseButton}
        >
          <Badge tone="onDark" icon={ImagesIcon} label={copy.choosePhotos} />
        </Pressable>
      )}
    </View>
  );
}

function FirstPhotoCard({ photoId }: { photoId: string }) {
  return (
    <Card style={styles.firstPhotoCard}>
      <Photo photoId={photoId} hasUploadMarker={false} style={styles.firstPhoto} />
      <View style={styles.firstPhotoText}>
        <Title variant="section" emphasis={copy.onePhoto.emphasis}>
          {copy.onePhoto.title}
        </Title>
        <Text variant="small" color="secondary">
          {copy.onePhoto.message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  slider: { aspectRatio: 4 / 3 },
  chooseButton: { position: 'absolute', bottom: 0, maxWidth: '60%', padding: spacing.md },
  firstPhotoCard: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  firstPhoto: { width: 88, height: 110, borderRadius: radii.field },
  firstPhotoText: { flex: 1, gap: spacing.xxs },
});
