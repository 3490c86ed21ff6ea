import { useNavigation } from '@react-navigation/native';
import { FlashList, useRecyclingState } from '@shopify/flash-list';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTaxIncluded } from '../../domain/paperwork/taxInclusion';
import type { Expense } from '../../domain/records/money';
import { useAction } from '../../features/data/useAction';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { setTaxIncluded } from '../../features/paperwork/taxActions';
import {
  CARD_GAP,
  CARD_PADDING,
  LIST_DRAW_DISTANCE,
} from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, CardSegment } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';
import { IconButton } from '../../shared/ui/IconButton';
import { useBottomInset } from '../../shared/ui/screen/useBottomInset';
import { Footnote } from './Footnote';

type TaxExpenseRowProps = { expense: Expense };

const TaxExpenseRow = memo(({ expense }: TaxExpenseRowProps): ReactNode => {
  const { t, formatDate, formatMoney, formatPerson } = useFormatter();
  const navigation = useNavigation();
  const runSetIncluded = useAction(setTaxIncluded);
  const { id, date, amount, payee, category, patient } = expense;
  const label = joinParts(formatDate(date, 'dayMonth'), formatMoney(amount));
  // The box changes at once, before the year has been read again.
  const isIncluded = isTaxIncluded(expense);
  const [isChecked, setIsChecked] = useRecyclingState(isIncluded, [
    id,
    isIncluded,
  ]);
  const changeInclusion = async (taxIncluded: boolean): Promise<void> => {
    setIsChecked(taxIncluded);
    const { succeeded } = await runSetIncluded({ id, taxIncluded });
    if (!succeeded) setIsChecked(isIncluded);
  };
  return (
    <View style={styles.row}>
      <CheckboxField
        label={label}
        description={joinParts(
          payee || t('paperwork.noPayee'),
          t(`vocabulary.category.${category}`),
          formatPerson(patient),
        )}
        value={isChecked}
        onChange={changeInclusion}
        style={styles.checkbox}
      />
      <IconButton
        icon={Pencil}
        label={t('paperwork.tax.editCost', { cost: label })}
        onPress={() => navigation.navigate('ExpenseForm', { expenseId: id })}
      />
    </View>
  );
});

type TaxExpenseListProps = {
  expenses: readonly Expense[];
  header: ReactElement;
};

export const TaxExpenseList = ({
  expenses,
  header,
}: TaxExpenseListProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      data={expenses}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingBottom: useBottomInset() }}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {header}
          {expenses.length > 0 && (
            <CardSection>
              <AppText role="heading" weight="medium">
                {t('paperwork.tax.listTitle')}
              </AppText>
              <AppText variant="caption" color="muted">
                {t('paperwork.tax.listHint')}
              </AppText>
            </CardSection>
          )}
        </>
      }
      ListEmptyComponent={
        <Card unpadded style={styles.emptyCard}>
          <EmptyState
            icon={Landmark}
            title={t('paperwork.tax.emptyTitle')}
            message={t('paperwork.tax.emptyMessage')}
          />
        </Card>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={<Footnote text={t('paperwork.tax.disclaimer')} />}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === expenses.length - 1}
        >
          <TaxExpenseRow expense={item} />
        </CardSegment>
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  emptyCard: { marginTop: CARD_GAP },
  footer: { paddingVertical: CARD_GAP },
  row: {
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  checkbox: { flex: 1 },
});
