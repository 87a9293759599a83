import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { commonCopy } from '@/copy/common';
import { favoritesCopy } from '@/copy/favorites';
import { spacing } from '@/theme/layout';

const copy = favoritesCopy.search;

interface SearchBarProps {
  text: string;
  resultCount: number;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

export function SearchBar({ text, resultCount, onChangeText, onCancel }: SearchBarProps) {
  useAnnouncement(text ? copy.describeResultCount(resultCount) : undefined);
  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus
        aria-label={copy.label}
        placeholder={copy.placeholder}
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
      />
      <Button variant="link" label={commonCopy.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
});
