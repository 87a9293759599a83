import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { z } from 'zod';

import { unwrapData } from '@/api/client';
import { useAppContext } from '@/AppProvider';
import { NEW_PASSWORD_FIELD_PROPS } from '@/components/account/credentialFields';
import { newPasswordSchema } from '@/components/account/credentialSchemas';
import { CredentialsLayout } from '@/components/account/CredentialsLayout';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { resetPasswordCopy } from '@/copy/auth';

const CODE_LENGTH = 6;

const copy = resetPasswordCopy.confirm;
const resetSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(CODE_LENGTH, copy.formatCodeInvalid(CODE_LENGTH)),
  newPassword: newPasswordSchema,
});

interface NewPasswordFormProps {
  email: string;
  onResendCode: () => Promise<void>;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onResendCode, onChangeEmail }: NewPasswordFormProps) {
  const { publicApi, auth } = useAppContext();
  const showToast = useToast();
  const showError = useErrorToast();
  const form = useRequestForm({
    schema: resetSchema,
    defaultValues: { code: '', newPassword: '' },
    async sendRequest(values) {
      const call = publicApi.POST('/auth/password-reset/confirm', { body: { ...values, email } });
      await auth.startSession(await unwrapData(call));
      showToast({ variant: 'success', message: copy.done });
    },
  });
  const resendMutation = useMutation({
    mutationFn: onResendCode,
    onSuccess: () => showToast({ variant: 'success', message: copy.resent }),
    onError: showError,
  });

  return (
    <CredentialsLayout form={form} copy={copy} pattern="2C">
      <Notice
        icon={EnvelopeSimpleIcon}
        message={copy.formatSentNotice(email)}
        action={{ label: copy.changeEmail, onPress: onChangeEmail }}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={copy.formatCodeLabel(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getNextKeyProps('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        {...NEW_PASSWORD_FIELD_PROPS}
        {...form.submitKeyProps}
      />
      <Button
        label={copy.resend}
        variant="link"
        loading={resendMutation.isPending}
        onPress={resendMutation.mutate}
      />
    </CredentialsLayout>
  );
}
