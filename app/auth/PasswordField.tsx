import { useEffect, useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { translate } from '@/lib/i18n';

// The next person at a shared device could submit or reveal a password that was left in the field.
const CLEAR_DELAY_MS = 60_000;

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  onSubmit,
}: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  const { value, onChange } = useController({ control, name }).field;

  useEffect(() => {
    if (!value) return;
    const timer = setTimeout(() => {
      onChange('');
      setIsVisible(false);
    }, CLEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, onChange]);

  return (
    <TextField
      control={control}
      name={name}
      label={translate('auth.password')}
      icon="lock"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          isPlain
          icon={isVisible ? 'eye-off' : 'eye'}
          label={translate(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
