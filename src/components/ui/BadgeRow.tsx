import { StyleSheet, View, type ViewProps } from 'react-native';

/** A row of badges that wraps. */
export function BadgeRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
