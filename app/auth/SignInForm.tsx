import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';

const signInSchema = z.object({
  email: z.string().trim().includes('@', translate('auth.emailInvalid')),
  password: z.string().min(1, translate('auth.passwordRequired')),
});

export interface SignInFormProps {
  onSignIn: (values: z.infer<typeof signInSchema>) => Promise<void>;
}

export function SignInForm({ onSignIn }: SignInFormProps) {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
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
      <TextField
        control={control}
        name="password"
        label={translate('auth.password')}
        icon="lock"
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        trailing={
          <IconButton
            isPlain
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            label={translate(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {failureMessage ? <Banner tone="critical" icon="alert-circle" title={failureMessage} /> : null}
      <Button
        label={translate('auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
