import { z } from 'zod';

import { useAppContext } from '@/AppProvider';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/account/credentialFields';
import { currentPasswordSchema, newPasswordSchema } from '@/components/account/credentialSchemas';
import { CredentialsLayout } from '@/components/account/CredentialsLayout';
import { useRequestForm } from '@/components/account/useRequestForm';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/useToast';
import { changePasswordCopy as copy } from '@/copy/auth';
import type { RootScreenProps } from '@/navigation/routes';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { api } = useAppContext();
  const showToast = useToast();
  const form = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async sendRequest(body) {
      await api.PUT('/me/password', { body });
      showToast({ variant: 'success', message: copy.done });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <CredentialsLayout form={form} copy={copy} pattern="4B">
      <FormTextField
        control={form.control}
        name="currentPassword"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        {...form.getNextKeyProps('newPassword')}
        label={copy.currentPassword}
        hint={copy.currentPasswordHint}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        {...NEW_PASSWORD_FIELD_PROPS}
        {...form.submitKeyProps}
      />
    </CredentialsLayout>
  );
}
