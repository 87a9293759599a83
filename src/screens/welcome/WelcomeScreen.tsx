import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppContext } from '@/AppProvider';
import { StrandHero } from '@/components/art/StrandHero';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useBottomInset } from '@/components/ui/useContentInsets';
import { useIsShort } from '@/components/ui/useIsShort';
import { guestCopy } from '@/copy/guest';
import { welcomeCopy as copy } from '@/copy/welcome';
import type { RootScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { spacing } from '@/theme/layout';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { auth } = useAppContext();
  const { signOutReason } = useAuth();
  const bottomInset = useBottomInset();
  const isShort = useIsShort();
  const signUpAction = {
    label: guestCopy.createAccount,
    onPress: () => navigation.navigate('SignUp'),
  };
  const signInAction = { label: guestCopy.signIn, onPress: () => navigation.navigate('SignIn') };
  const hasAccount = signOutReason === 'sessionExpired';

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
          <Title variant={isShort ? 'title' : 'display'} emphasis={copy.emphasis}>
            {copy.title}
          </Title>
          {signOutReason ? (
            <Notice
              variant={signOutReason === 'accountDeleted' ? 'success' : 'info'}
              {...copy.signOutNotices[signOutReason]}
            />
          ) : (
            <Text variant={isShort ? 'small' : 'body'} color="secondary">
              {copy.message}
            </Text>
          )}
        </View>
        <View style={styles.group}>
          <Button {...(hasAccount ? signInAction : signUpAction)} />
          <Button {...(hasAccount ? signUpAction : signInAction)} variant="secondary" />
          <Button label={copy.continueAsGuest} variant="link" onPress={auth.continueAsGuest} />
        </View>
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: { flex: 1, minHeight: 240 },
  body: { gap: spacing.xl, padding: spacing.xl, paddingBottom: spacing.xs },
  group: { gap: spacing.sm },
});
