import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';

import { NetworkError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatBarcode } from '@/copy/barcode';
import { commonCopy } from '@/copy/common';
import { lookupCopy as copy } from '@/copy/scan';
import { spacing } from '@/theme/layout';

import type { UnresolvedLookup } from './useBarcodeLookup';

const ICON_PROPS = {
  notFound: { icon: BarcodeIcon, iconTone: 'accent' },
  offline: { icon: CloudSlashIcon, iconTone: 'grey' },
  serverFailure: { icon: WarningIcon, iconTone: 'amber' },
} as const;

interface LookupSheetProps {
  lookup: UnresolvedLookup;
  onScoreIngredients: () => void;
  onSubmitProduct: () => void;
  onRetry: () => void;
  onClose: () => void;
}

export function LookupSheet({
  lookup,
  onScoreIngredients,
  onSubmitProduct,
  onRetry,
  onClose,
}: LookupSheetProps) {
  const cause = getCause(lookup);
  const { title, message } = copy[cause];

  return (
    <Sheet visible {...ICON_PROPS[cause]} title={title} onClose={onClose}>
      <View style={styles.description}>
        <Text variant="smallStrong" color="secondary" align="center" style={styles.barcode}>
          {formatBarcode(lookup.barcode)}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {cause === 'notFound' && (
        <>
          <Button icon={CameraIcon} label={copy.scoreIngredients} onPress={onScoreIngredients} />
          <Button variant="secondary" label={copy.submitProduct} onPress={onSubmitProduct} />
          <Button variant="link" label={copy.scanAgain} onPress={onClose} />
        </>
      )}
      {cause === 'offline' && (
        <>
          <Button label={copy.keepScanning} onPress={onClose} />
          <Button variant="link" label={commonCopy.retry} onPress={onRetry} />
        </>
      )}
      {cause === 'serverFailure' && (
        <>
          <Button icon={ArrowClockwiseIcon} label={commonCopy.retry} onPress={onRetry} />
          <Button variant="link" label={copy.keepScanning} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

function getCause(lookup: UnresolvedLookup): keyof typeof ICON_PROPS {
  if (lookup.status === 'notFound') return 'notFound';
  return lookup.error instanceof NetworkError ? 'offline' : 'serverFailure';
}

const styles = StyleSheet.create({
  description: { gap: 6, marginTop: -spacing.md, marginBottom: spacing.xs },
  barcode: { letterSpacing: 1.2 },
});
