import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CurlPattern } from '@/api/schema';
import { RequestNotice } from '@/components/account/RequestNotice';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { PatternCard } from '@/components/ui/PatternCard';
import { Screen } from '@/components/ui/Screen';

interface CredentialsLayoutProps {
  form: { isSubmitting: boolean; requestError?: string; submitForm: () => void };
  copy: { title: string; emphasis: string; message: string; offline: string; submit: string };
  pattern: CurlPattern;
  headerAction?: ReactNode;
  secondaryAction?: Action;
  children: ReactNode;
}

/** The screen around the fields of a `useRequestForm` form: its title, error and submit button. */
export function CredentialsLayout({
  form,
  copy,
  pattern,
  headerAction,
  secondaryAction,
  children,
}: CredentialsLayoutProps) {
  const navigation = useNavigation();
  return (
    <Screen
      onBack={navigation.goBack}
      actions={headerAction}
      footer={<Button label={copy.submit} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <PatternCard
        pattern={pattern}
        title={copy.title}
        emphasis={copy.emphasis}
        message={copy.message}
      />
      <RequestNotice errorMessage={form.requestError} offlineMessage={copy.offline} />
      {children}
      {secondaryAction && <Button {...secondaryAction} variant="link" style={styles.link} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: 'auto' },
});
