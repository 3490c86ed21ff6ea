import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { createExcerpt, type Excerpt } from '../../domain/search/matchText';
import type { RecordKind, SearchEntry } from '../../domain/search/searchIndex';
import { CARD_PADDING, FONT_FAMILIES, RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { RowChevron } from '../../shared/ui/ListRow';
import { Touchable } from '../../shared/ui/Touchable';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

const ICONS: Record<RecordKind, LucideIcon> = {
  cycle: RefreshCw,
  visit: Stethoscope,
  medication: Pill,
  expense: Wallet,
  condition: NotebookPen,
};

const HighlightedExcerpt = ({ before, match, after }: Excerpt): ReactNode => (
  <>
    {before}
    <Text style={useStyles().match}>{match}</Text>
    {after}
  </>
);

type SearchResultRowProps = { entry: SearchEntry; terms: readonly string[] };

export const SearchResultRow = ({
  entry,
  terms,
}: SearchResultRowProps): ReactNode => {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const isStacked = useStackedLayout();
  const { kind, recordKey, title, subtitle, details } = entry;

  const openRecord = (): void => {
    Keyboard.dismiss();
    switch (kind) {
      case 'cycle':
        return navigate('CycleDetail', { cycleId: recordKey });
      case 'visit':
        return navigate('VisitForm', { visitId: recordKey });
      case 'medication':
        return navigate('MedicationForm', { medicationId: recordKey });
      case 'expense':
        return navigate('ExpenseForm', { expenseId: recordKey });
      case 'condition':
        return navigate('ConditionForm', { date: recordKey });
    }
  };

  const highlightMatch = (text: string): ReactNode => {
    const excerpt = createExcerpt(text, terms);
    return excerpt ? <HighlightedExcerpt {...excerpt} /> : text;
  };

  return (
    <Touchable onPress={openRecord} style={styles.row}>
      {!isStacked && (
        <View style={styles.badge}>
          <Icon icon={ICONS[kind]} color="ink" size={20} />
        </View>
      )}
      <View style={styles.text}>
        <AppText>{highlightMatch(title)}</AppText>
        {subtitle !== '' && (
          <AppText variant="caption" color="muted">
            {highlightMatch(subtitle)}
          </AppText>
        )}
        {details
          .flatMap(detail => createExcerpt(detail, terms) ?? [])
          .map((excerpt, index) => (
            <AppText key={index} variant="label">
              <HighlightedExcerpt {...excerpt} />
            </AppText>
          ))}
      </View>
      <RowChevron />
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  badge: {
    padding: 10,
    borderRadius: RADII.badge,
    backgroundColor: colors.well,
  },
  text: { flex: 1 },
  match: { fontFamily: FONT_FAMILIES.bold, color: colors.accentText },
}));
