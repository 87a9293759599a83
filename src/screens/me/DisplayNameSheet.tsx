import { z } from 'zod';

import { unwrapData } from '@/api/client';
import { useAppContext } from '@/AppProvider';
import { DISPLAY_NAME_FIELD_PROPS } from '@/components/account/credentialFields';
import { displayNameSchema } from '@/components/account/credentialSchemas';
import { RequestNotice } from '@/components/account/RequestNotice';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { meCopy } from '@/copy/me';

const copy = meCopy.displayNameSheet;
const accountSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const { api, auth, queryClient } = useAppContext();
  const form = useRequestForm({
    schema: accountSchema,
    defaultValues: { displayName },
    async sendRequest(body) {
      await auth.updateUser(await unwrapData(api.PATCH('/me', { body })));
      // Cached reviews hold the previous name.
      void queryClient.invalidateQueries();
      onClose();
    },
  });

  return (
    <Sheet visible title={copy.title} onClose={onClose}>
      <RequestNotice errorMessage={form.requestError} offlineMessage={copy.offline} />
      <FormTextField
        control={form.control}
        name="displayName"
        {...DISPLAY_NAME_FIELD_PROPS}
        {...form.submitKeyProps}
      />
      <Button label={copy.submit} loading={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
