import { INPUT_LIMITS } from '@tendline/clinical-rules';

import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { translate } from '@/lib/i18n';

interface SearchInputProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchInput({ text, onChange }: SearchInputProps) {
  return (
    <Input
      role="searchbox"
      label={translate('patients.search')}
      placeholder={translate('patients.searchPlaceholder')}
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
          <IconButton
            isPlain
            icon="x"
            label={translate('patients.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
