import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useAppContext } from '@/AppProvider';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
} from '@/components/account/credentialFields';
import { currentPasswordSchema, emailSchema } from '@/components/account/credentialSchemas';
import { CredentialsLayout } from '@/components/account/CredentialsLayout';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { signInCopy as copy } from '@/copy/auth';
import type { RootScreenProps } from '@/navigation/routes';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    sendRequest: useAppContext().auth.signIn,
  });
  const openSignUp = () => navigation.replace('SignUp', { email: form.getValues('email') });

  return (
    <CredentialsLayout
      form={form}
      copy={copy}
      pattern="4A"
      secondaryAction={{ label: copy.switchForm, onPress: openSignUp }}
    >
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        {...form.getNextKeyProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        {...form.submitKeyProps}
      />
      <Button
        label={copy.forgotPassword}
        variant="link"
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </CredentialsLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-start' },
});
