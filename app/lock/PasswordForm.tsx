import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { PasswordField } from '@/app/auth/PasswordField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';

const passwordSchema = z.object({ password: z.string().min(1, translate('auth.passwordRequired')) });

interface PasswordFormProps {
  submitLabel: string;
  onSubmit: (password: string) => Promise<void>;
}

export function PasswordForm({ submitLabel, onSubmit }: PasswordFormProps) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const failureMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ password }) => {
    try {
      await onSubmit(password);
    } catch (error) {
      playHaptic('error');
      if (hasErrorCode(error, 'invalid_credentials')) {
        setError('password', { message: translate('lock.wrongPassword') });
      } else {
        setError('root', { message: getErrorMessage(error) });
      }
    }
  });

  return (
    <>
      <PasswordField control={control} name="password" onSubmit={() => void submitForm()} />
      {failureMessage ? <Banner tone="critical" icon="alert-circle" title={failureMessage} /> : null}
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={() => void submitForm()} />
    </>
  );
}
