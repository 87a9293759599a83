import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { reviewCardCopy as copy } from '@/copy/reviews';
import { spacing } from '@/theme/layout';

const COLLAPSED_LINE_COUNT = 6;
/** Longer text overflows the collapsed lines on a phone of any width. */
const MAX_UNCOLLAPSED_LENGTH = 360;

/** Collapses long text behind a button. */
export function ReviewText({ text }: { text: string }) {
  // A recycled list row receives other text, which starts collapsed.
  const [expandedText, setExpandedText] = useState<string>();
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && expandedText !== text;

  return (
    <View>
      <Text variant="small" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          variant="link"
          label={copy.readMore}
          onPress={() => setExpandedText(text)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
