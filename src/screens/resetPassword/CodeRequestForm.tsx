import { z } from 'zod';

import { EMAIL_FIELD_PROPS } from '@/components/account/credentialFields';
import { emailSchema } from '@/components/account/credentialSchemas';
import { RequestNotice } from '@/components/account/RequestNotice';
import { useRequestForm } from '@/components/account/useRequestForm';
import { PatternCard } from '@/components/profile/PatternCard';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { resetPasswordCopy } from '@/copy/auth';

const copy = resetPasswordCopy.request;
const codeRequestSchema = z.object({ email: emailSchema });

interface CodeRequestFormProps {
  initialEmail: string;
  onRequestCode: (email: string) => Promise<void>;
  onBack: () => void;
}

export function CodeRequestForm({ initialEmail, onRequestCode, onBack }: CodeRequestFormProps) {
  const form = useRequestForm({
    schema: codeRequestSchema,
    defaultValues: { email: initialEmail },
    sendRequest: ({ email }) => onRequestCode(email),
  });

  return (
    <Screen
      onBack={onBack}
      footer={<Button label={copy.submit} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <PatternCard
        pattern="2C"
        title={copy.title}
        emphasis={copy.emphasis}
        message={copy.message}
      />
      <RequestNotice errorMessage={form.requestError} offlineMessage={resetPasswordCopy.offline} />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        {...form.submitKeyProps}
      />
    </Screen>
  );
}
