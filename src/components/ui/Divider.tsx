import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';

export function Divider() {
  return <View style={styles.divider} />;
}

/** Renders a divider between each pair of non-empty children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
});
