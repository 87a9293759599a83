import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { spacing } from '@/theme/layout';

interface PanelHeadingProps {
  title: string;
  message: string;
  emphasis?: string;
}

export function PanelHeading({ title, message, emphasis }: PanelHeadingProps) {
  return (
    <View style={styles.heading}>
      <Title variant="headline" align="center" emphasis={emphasis}>
        {title}
      </Title>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
