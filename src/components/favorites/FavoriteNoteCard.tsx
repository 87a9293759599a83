import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { favoriteNoteCopy as copy } from '@/copy/favorites';
import { useFavorite } from '@/store/favorites';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { FavoriteNoteSheet } from './FavoriteNoteSheet';

/** Shows the private note of a favorite, or offers to add one. Other products get nothing. */
export function FavoriteNoteCard({ productId }: { productId: string }) {
  const favorite = useFavorite(productId);
  const [isEditing, setIsEditing] = useState(false);
  if (!favorite) return null;

  const { note } = favorite;
  return (
    <>
      <Pressable
        aria-label={note ? joinLabels(copy.edit, note) : copy.add}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <NotePencilIcon size={20} color={colors.accentFill} />
        <View style={styles.text}>
          <Text variant="smallStrong" color="accent">
            {note ? copy.title : copy.add}
          </Text>
          {note !== '' && (
            <Text variant="small" numberOfLines={4}>
              {note}
            </Text>
          )}
        </View>
      </Pressable>
      {isEditing && <FavoriteNoteSheet favorite={favorite} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.notice,
  },
  text: { flex: 1 },
});
