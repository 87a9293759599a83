import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/Divider';
import { spacing } from '@/theme/layout';

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
