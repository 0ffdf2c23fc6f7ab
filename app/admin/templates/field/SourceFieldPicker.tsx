import type { FormField, FormSection } from '@tendline/clinical-rules';
import { useState } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/CardList';
import { SearchInput } from '@/components/form/SearchInput';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getColumnStyle, ScreenFrame, useBottomInset } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useColors } from '@/hooks/useColors';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { FIELD_TYPE_ICONS } from '../appearance';

interface SourceFieldPickerProps {
  /** In display order. */
  fields: FormField[];
  sections: FormSection[];
  selectedKey: string | null;
  onSelect: (field: FormField) => void;
  onClose: () => void;
}

/** Lists the nearest field first, because most rules refer to it. */
export function SourceFieldPicker({
  fields,
  sections,
  selectedKey,
  onSelect,
  onClose,
}: SourceFieldPickerProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  useAndroidBack(onClose);
  const searchTerm = searchText.trim().toLowerCase();
  const matches = fields.filter(({ label }) => label.toLowerCase().includes(searchTerm)).reverse();

  function renderRow(field: FormField) {
    const isSelected = field.key === selectedKey;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        leading={<IconTile icon={FIELD_TYPE_ICONS[field.type]} />}
        title={field.label}
        subtitle={joinDetails(
          translate(`templates.types.${field.type}.name`),
          sections.find(({ key }) => key === field.sectionKey)?.title,
        )}
        trailing={isSelected && <Icon name="check" color={colors.primary} />}
        onPress={() => onSelect(field)}
      />
    );
  }

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader
            title={translate('templates.rule.sourceTitle')}
            subtitle={translate('templates.rule.sourceSubtitle')}
            onBack={onClose}
          />
          <SearchInput
            label={translate('templates.rule.search')}
            text={searchText}
            onChange={setSearchText}
          />
        </>
      }
    >
      <CardList
        items={matches}
        keyExtractor={({ key }) => key}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomInset + 24 }}
        renderRow={renderRow}
        ListEmptyComponent={
          <View style={getColumnStyle()}>
            <StateCard
              icon="search"
              title={translate('templates.rule.noMatchTitle')}
              message={translate('templates.rule.noMatchMessage')}
            />
          </View>
        }
      />
    </ScreenFrame>
  );
}
