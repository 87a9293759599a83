import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useAppContext } from '@/AppProvider';
import {
  DISPLAY_NAME_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/account/credentialFields';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '@/components/account/credentialSchemas';
import { RequestNotice } from '@/components/account/RequestNotice';
import { useRequestForm } from '@/components/account/useRequestForm';
import { PatternCard } from '@/components/profile/PatternCard';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { credentialsCopy, signUpCopy as copy } from '@/copy/auth';
import { guestCopy } from '@/copy/guest';
import type { RootScreenProps } from '@/navigation/routes';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>) {
  const form = useRequestForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
    sendRequest: useAppContext().auth.signUp,
  });

  return (
    <Screen
      onBack={navigation.goBack}
      actions={
        <Button
          label={copy.privacy}
          icon={ShieldCheckIcon}
          variant="link"
          onPress={() => navigation.navigate('About')}
        />
      }
      footer={
        <Button
          label={guestCopy.createAccount}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <PatternCard
        pattern="3B"
        title={copy.title}
        emphasis={copy.emphasis}
        message={copy.message}
      />
      <RequestNotice errorMessage={form.requestError} offlineMessage={copy.offline} />
      <FormTextField
        control={form.control}
        name="displayName"
        {...DISPLAY_NAME_FIELD_PROPS}
        {...form.getNextKeyProps('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        {...form.getNextKeyProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        {...form.submitKeyProps}
        label={credentialsCopy.password}
      />
      <Button
        label={copy.switchForm}
        variant="link"
        style={styles.switchForm}
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switchForm: { marginTop: 'auto' },
});
