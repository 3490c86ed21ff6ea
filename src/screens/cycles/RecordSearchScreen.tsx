import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { TextField } from '../../shared/ui/fields/TextField';
import { Screen } from '../../shared/ui/screen/Screen';
import { SearchResults } from '../../widgets/search/SearchResults';

export const RecordSearchScreen = (): ReactNode => {
  const { t } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  return (
    <Screen title={t('search.title')}>
      <Card style={styles.fieldCard}>
        <TextField
          label={t('search.field')}
          labelHidden
          icon={Search}
          placeholder={t('search.field')}
          autoFocus
          autoCapitalize="none"
          clearButtonMode="while-editing"
          returnKeyType="search"
          onChangeText={setSearchText}
        />
      </Card>
      <SearchResults searchText={deferredSearchText} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The field's empty message line serves as the bottom padding.
  fieldCard: { paddingTop: 18, paddingBottom: 0, marginBottom: CARD_GAP },
});
