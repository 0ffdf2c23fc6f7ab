import { INPUT_LIMITS } from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

import { IconButton } from '../IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  placeholder?: string;
  text: string;
  onChange: (text: string) => void;
}

export function SearchInput({ label, placeholder = label, text, onChange }: SearchInputProps) {
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={placeholder}
      icon="search"
      value={text}
      onChangeText={onChange}
      maxLength={INPUT_LIMITS.listItemLength}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton isPlain icon="x" label={translate('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
