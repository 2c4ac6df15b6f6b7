import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

export function KnownWordsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Check the words you know"
      subtitle="Skip them, and find gaps in lower levels"
      leading={<Icon name="checkmark-done-outline" size={22} color="primary" />}
      onPress={() => navigation.navigate('KnownWords')}
    />
  );
}
