import { z } from 'zod';

import { EMAIL_FIELD_PROPS } from '@/components/account/credentialFields';
import { emailSchema } from '@/components/account/credentialSchemas';
import { CredentialsLayout } from '@/components/account/CredentialsLayout';
import { useRequestForm } from '@/components/account/useRequestForm';
import { FormTextField } from '@/components/ui/FormTextField';
import { resetPasswordCopy } from '@/copy/auth';

const copy = resetPasswordCopy.request;
const codeRequestSchema = z.object({ email: emailSchema });

interface CodeRequestFormProps {
  initialEmail: string;
  onRequestCode: (email: string) => Promise<void>;
}

export function CodeRequestForm({ initialEmail, onRequestCode }: CodeRequestFormProps) {
  const form = useRequestForm({
    schema: codeRequestSchema,
    defaultValues: { email: initialEmail },
    sendRequest: ({ email }) => onRequestCode(email),
  });

  return (
    <CredentialsLayout form={form} copy={copy} pattern="2C">
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        {...form.submitKeyProps}
      />
    </CredentialsLayout>
  );
}
