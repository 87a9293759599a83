import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { EditorQueueItem } from '@/api/schema';
import { Photo } from '@/components/photos/Photo';
import { ProductImage } from '@/components/product/ProductImage';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { categoryLabels } from '@/copy/catalog';
import { describeSubmitter } from '@/copy/editor';
import { photoSlotCopy } from '@/copy/submissions';
import { useToday } from '@/store/today';
import { spacing } from '@/theme/layout';

export function SubmissionHeading({ submission }: { submission: EditorQueueItem }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const { product, frontPhotoId } = submission;

  return (
    <View style={styles.row}>
      <View style={styles.imageColumn}>
        {frontPhotoId ? (
          <Pressable
            aria-label={photoSlotCopy.describeOpen(photoSlotCopy.front.name)}
            onPress={() => navigate('PhotoViewer', { photoIds: [frontPhotoId], initialIndex: 0 })}
          >
            <Photo isLarge photoId={frontPhotoId} style={styles.image} />
          </Pressable>
        ) : (
          <ProductImage product={product} style={styles.image} />
        )}
      </View>
      <View style={styles.textColumn}>
        <Text variant="overline" color="secondary">
          {product.brand} · {categoryLabels[product.category]}
        </Text>
        <Title variant="section">{product.name}</Title>
        <Text variant="caption" color="secondary">
          {describeSubmitter(submission, today)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  imageColumn: { width: '32%' },
  image: { aspectRatio: 5 / 6 },
  textColumn: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
