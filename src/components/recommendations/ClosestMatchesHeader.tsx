import { View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { recommendationsCopy as copy } from '@/copy/recommendations';

export function ClosestMatchesHeader({ action }: { action?: Action }) {
  return (
    <View>
      <SectionHeader title={copy.closestMatches} action={action} />
      <Text variant="caption" color="secondary">
        {copy.closestMatchesHint}
      </Text>
    </View>
  );
}
