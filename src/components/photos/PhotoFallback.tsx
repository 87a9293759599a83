import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, NetworkError } from '@/api/errors';
import { Text } from '@/components/ui/Text';
import { photosCopy } from '@/copy/photos';
import { tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

/** Gives the reason why a photo cannot be shown. */
export function PhotoFallback({ error, hasLabel }: { error?: unknown; hasLabel?: boolean }) {
  const { icon: Icon, label } = describeFailure(error);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.fallback, hasLabel && styles.labeled]}
    >
      <Icon size={hasLabel ? 32 : 22} color={tones.grey.text} weight="duotone" />
      {hasLabel && (
        <Text variant="caption" color="secondary" align="center">
          {label}
        </Text>
      )}
    </View>
  );
}

function describeFailure(error: unknown) {
  // The device that took the photo has not uploaded it yet.
  if (hasErrorCode(error, 'not-found'))
    return { icon: CloudArrowUpIcon, label: photosCopy.pending };
  if (error instanceof NetworkError) return { icon: CloudSlashIcon, label: photosCopy.offline };
  return { icon: ImageBrokenIcon, label: photosCopy.unavailable };
}

const styles = StyleSheet.create({
  fallback: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  // Its own background keeps the label readable in a dark frame.
  labeled: { padding: spacing.lg, borderRadius: radii.tile, backgroundColor: tones.grey.tint },
});
