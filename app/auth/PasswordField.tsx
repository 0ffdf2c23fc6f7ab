import { useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { translate } from '@/lib/i18n';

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
