import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';

import { PasswordField } from './PasswordField';

const signInSchema = z.object({
  email: z.string().trim().includes('@', translate('auth.emailInvalid')),
  password: z.string().min(1, translate('auth.passwordRequired')),
});

export interface SignInFormProps {
  onSignIn: (values: z.infer<typeof signInSchema>) => Promise<void>;
}

export function SignInForm({ onSignIn }: SignInFormProps) {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const failureMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSignIn(values);
    } catch (error) {
      playHaptic('error');
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={translate('auth.email')}
        placeholder={translate('auth.emailPlaceholder')}
        icon="mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmit={() => void submitForm()} />
      {failureMessage ? <Banner tone="critical" icon="alert-circle" title={failureMessage} /> : null}
      <Button
        label={translate('auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
