import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppContext } from '@/AppProvider';
import { StrandHero } from '@/components/art/StrandHero';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useBottomInset } from '@/components/ui/useContentInsets';
import { guestCopy } from '@/copy/guest';
import { welcomeCopy as copy } from '@/copy/welcome';
import type { RootScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { spacing } from '@/theme/layout';

/** Below this window height, smaller text leaves room for the art. */
const REGULAR_LAYOUT_HEIGHT = 740;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { auth } = useAppContext();
  const { signOutReason } = useAuth();
  const bottomInset = useBottomInset();
  const isCompact = useWindowDimensions().height < REGULAR_LAYOUT_HEIGHT;

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, { paddingBottom: bottomInset }]}
    >
      <LightStatusBar />
      <StrandHero style={styles.hero} />
      <FadeIn style={styles.body}>
        <View style={styles.group}>
          <Text variant="overline" color="secondary">
            {copy.overline}
          </Text>
          <Title variant={isCompact ? 'title' : 'display'} emphasis={copy.emphasis}>
            {copy.title}
          </Title>
          {signOutReason ? (
            <Notice
              variant={signOutReason === 'accountDeleted' ? 'success' : 'info'}
              {...copy.signOutNotices[signOutReason]}
            />
          ) : (
            <Text variant={isCompact ? 'small' : 'body'} color="secondary">
              {copy.message}
            </Text>
          )}
        </View>
        <View style={styles.group}>
          <Button label={guestCopy.createAccount} onPress={() => navigation.navigate('SignUp')} />
          <Button
            label={guestCopy.signIn}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button label={copy.continueAsGuest} variant="link" onPress={auth.continueAsGuest} />
        </View>
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: { flex: 1, minHeight: 200 },
  body: { gap: spacing.xl, padding: spacing.xl, paddingBottom: spacing.xs },
  group: { gap: spacing.sm },
});
