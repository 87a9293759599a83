import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { StyleSheet, View } from 'react-native';

import type { Ingredient } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { PressableCard } from '@/components/ui/Card';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { dictionaryCopy as copy } from '@/copy/dictionary';
import { formatFunctions } from '@/copy/ingredientNames';
import { functionLabels } from '@/copy/ingredients';
import { spacing } from '@/theme/layout';

export function IngredientCard({ ingredient }: { ingredient: Ingredient }) {
  const { navigate } = useNavigation();
  const { id, inciName, commonName, aliases, functions, explanation, isEditorModified } =
    ingredient;
  const otherNames = commonName ? [commonName, ...aliases] : aliases;

  return (
    <PressableCard
      aria-label={joinLabels(inciName, formatFunctions(functions), isEditorModified && copy.edited)}
      onPress={() => navigate('IngredientForm', { ingredientId: id })}
      style={styles.card}
    >
      <View>
        <Text variant="heading">{inciName}</Text>
        {otherNames.length > 0 && (
          <Text variant="caption" color="accent" numberOfLines={1}>
            {otherNames.join(' · ')}
          </Text>
        )}
      </View>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {explanation}
      </Text>
      <BadgeRow style={styles.badges}>
        {functions.map((name) => (
          <Badge key={name} tone="grey" label={functionLabels[name]} />
        ))}
        {isEditorModified && <Badge icon={PencilSimpleIcon} label={copy.edited} />}
      </BadgeRow>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  badges: { marginTop: spacing.xxs },
});
