import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BeforeAfterSlider } from '@/components/progress/BeforeAfterSlider';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatLengthDelta } from '@/copy/length';
import { progressComparisonCopy as copy } from '@/copy/progressComparison';
import {
  chooseDefaultComparison,
  COMPARISON_SIDES,
  getComparedPhotoIds,
  listEntryPhotos,
  replaceComparisonPhoto,
  type ComparisonSide,
  type PhotoComparison,
} from '@/domain/progress/photoComparison';
import type { RootScreenProps } from '@/navigation/routes';
import { useProgressEntries } from '@/store/progress';
import { useSettings } from '@/store/settings';

import { PhotoStrip } from './PhotoStrip';

const SIDE_OPTIONS = COMPARISON_SIDES.map((side) => ({
  value: side,
  label: copy.sideLabels[side],
}));

export function ProgressComparisonScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ProgressComparison'>) {
  const entries = useProgressEntries();
  const photos = useMemo(() => listEntryPhotos(entries), [entries]);
  const [side, setSide] = useState<ComparisonSide>('before');
  const before = photos.find(({ photoId }) => photoId === params.beforePhotoId);
  const after = photos.find(({ photoId }) => photoId === params.afterPhotoId);
  // Another device can delete a photo while it is shown.
  const comparison = before && after ? { before, after } : chooseDefaultComparison(entries);
  const headerProps = { onBack: navigation.goBack, headerLabel: copy.title };

  if (!comparison) {
    return (
      <Screen {...headerProps}>
        <EmptyState {...copy.tooFewPhotos} icon={ImagesIcon} />
      </Screen>
    );
  }

  return (
    <Screen
      {...headerProps}
      title={copy.describeInterval(comparison.before.entry.date, comparison.after.entry.date)}
      titleAccessory={<LengthChangeBadge {...comparison} />}
    >
      <BeforeAfterSlider comparison={comparison} style={styles.slider} />
      <SegmentedControl
        aria-label={copy.sideSelectorLabel}
        options={SIDE_OPTIONS}
        value={side}
        onChange={setSide}
      />
      <PhotoStrip
        // A new list opens at the photo of the selected side.
        key={side}
        photos={photos}
        comparison={comparison}
        side={side}
        onSelect={(photo) =>
          navigation.setParams(getComparedPhotoIds(replaceComparisonPhoto(comparison, side, photo)))
        }
      />
    </Screen>
  );
}

function LengthChangeBadge({ before, after }: PhotoComparison) {
  const { lengthUnit } = useSettings();
  if (before.entry === after.entry) return null;
  if (before.entry.lengthCm === null || after.entry.lengthCm === null) return null;

  const deltaCm = after.entry.lengthCm - before.entry.lengthCm;
  return (
    <Badge
      tone={deltaCm > 0 ? 'green' : 'grey'}
      icon={RulerIcon}
      label={`${formatLengthDelta(deltaCm, lengthUnit)} ${lengthUnit}`}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, minHeight: 260 },
});
