import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { IconComponent } from '@/components/ui/iconComponent';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { meCopy as copy } from '@/copy/me';
import { useFavorites } from '@/store/favorites';
import { useProgressEntries } from '@/store/progress';
import { spacing } from '@/theme/layout';

interface ShortcutTilesProps {
  onOpenFavorites: () => void;
  onOpenProgress: () => void;
}

export function ShortcutTiles({ onOpenFavorites, onOpenProgress }: ShortcutTilesProps) {
  const favoritesText = copy.describeFavorites(useFavorites().length);
  const progressText = copy.describeProgress(useProgressEntries().length);
  return (
    <View style={styles.row}>
      <ShortcutTile {...favoritesText} icon={HeartIcon} onPress={onOpenFavorites} />
      <ShortcutTile {...progressText} icon={ChartLineUpIcon} onPress={onOpenProgress} />
    </View>
  );
}

interface ShortcutTileProps {
  title: string;
  subtitle: string;
  icon: IconComponent;
  onPress: () => void;
}

function ShortcutTile({ title, subtitle, icon, onPress }: ShortcutTileProps) {
  return (
    <PressableCard aria-label={joinLabels(title, subtitle)} onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} />
      <View>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm },
});
