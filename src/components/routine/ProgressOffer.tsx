import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { INPUT_LIMITS } from '@/api/limits';
import { ProductImage } from '@/components/product/ProductImage';
import { FadeIn } from '@/components/ui/FadeIn';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { routinesCopy } from '@/copy/routines';
import { isWashCompleted, listUsedProducts, type RoutineDay } from '@/domain/routines/routineDay';
import { useProgressEntries } from '@/store/progress';
import { spacing } from '@/theme/layout';

const MAX_PRODUCT_COUNT = INPUT_LIMITS.ProgressEntryInput.productIds.maxItems;
const MAX_IMAGE_COUNT = 5;

const copy = routinesCopy.progressOffer;

/** After a completed wash, offers a progress entry with its products, until the day has one. */
export function ProgressOffer({ day }: { day: RoutineDay }) {
  const { navigate } = useNavigation();
  const hasEntry = useProgressEntries().some(({ date }) => date === day.date);
  if (hasEntry || !isWashCompleted(day)) return null;

  const products = listUsedProducts(day).slice(0, MAX_PRODUCT_COUNT);
  const openEntryForm = () => navigate('ProgressEntryForm', { products });
  return (
    <FadeIn>
      <FeatureCard {...copy} action={{ label: copy.action, onPress: openEntryForm }}>
        {products.length > 0 && (
          <View style={styles.images}>
            {products.slice(0, MAX_IMAGE_COUNT).map((product) => (
              <ProductImage key={product.id} product={product} size={40} />
            ))}
          </View>
        )}
      </FeatureCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', gap: spacing.sm },
});
