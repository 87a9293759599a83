import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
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
import { CredentialsLayout } from '@/components/account/CredentialsLayout';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { credentialsCopy, signUpCopy as copy } from '@/copy/auth';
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
  const openSignIn = () => navigation.replace('SignIn', { email: form.getValues('email') });

  return (
    <CredentialsLayout
      form={form}
      copy={copy}
      pattern="3B"
      secondaryAction={{ label: copy.switchForm, onPress: openSignIn }}
      headerAction={
        <Button
          label={copy.privacy}
          icon={ShieldCheckIcon}
          variant="link"
          onPress={() => navigation.navigate('About')}
        />
      }
    >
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
    </CredentialsLayout>
  );
}
