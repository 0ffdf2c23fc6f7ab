import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { translate } from '@/lib/i18n';
import { describeVersionCounts } from '@/lib/templates/versionLists';

import { useTemplateFamilies } from './queries';

export function FormBuilderRow() {
  const navigation = useNavigation();
  const families = useTemplateFamilies().data;
  return (
    <ListRow
      leading={<IconTile icon="file-text" />}
      title={translate('templates.title')}
      subtitle={families && describeVersionCounts(families)}
      onPress={() => navigation.navigate('TemplateList')}
    />
  );
}
