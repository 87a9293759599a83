import { useNavigation } from '@react-navigation/native';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { StyleSheet } from 'react-native';

import { useMemberAction } from '@/components/account/useMemberAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { searchCopy as copy } from '@/copy/search';
import { parseBarcode } from '@/domain/barcode';
import { spacing } from '@/theme/layout';

export function NoFilteredMatch({ onResetFilters }: { onResetFilters: () => void }) {
  const { title, message, reset } = copy.noFilteredMatch;
  return (
    <EmptyState
      icon={FunnelIcon}
      title={title}
      message={message}
      action={{ label: reset, onPress: onResetFilters }}
    />
  );
}

/** More compact than an EmptyState, so that its actions stay above an open keyboard. */
export function NoMatch({ queryText }: { queryText: string }) {
  const { navigate } = useNavigation();
  const { overline, title, emphasis, message, scan, score, submit } = copy.noMatch;
  const parsedQuery = parseBarcode(queryText);
  const barcode = parsedQuery.isValid ? parsedQuery.barcode : undefined;
  const name = barcode ? undefined : queryText;
  const scanBarcode = useMemberAction('scan', () => navigate('Scan'));
  const scoreIngredients = useMemberAction('scan', () =>
    navigate('Scan', { mode: 'ingredients', barcode }),
  );
  const submitProduct = useMemberAction('submit', () =>
    navigate('SubmitProduct', { barcode, name }),
  );

  return (
    <FadeIn style={styles.noMatch}>
      <FeatureCard overline={overline} title={title} emphasis={emphasis}>
        <Text variant="small" color="onDarkSecondary">
          {message}
        </Text>
      </FeatureCard>
      <ListCard>
        <ListRow {...scan} icon={BarcodeIcon} onPress={scanBarcode} />
        <ListRow {...score} icon={CameraIcon} onPress={scoreIngredients} />
        <ListRow {...submit} icon={PlusCircleIcon} onPress={submitProduct} />
      </ListCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  noMatch: { gap: spacing.md },
});
