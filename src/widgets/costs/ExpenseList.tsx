import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedExpense } from '../../features/costs/costReport';
import { formatExpenseTitle } from '../../features/costs/costWording';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_GAP, LIST_DRAW_DISTANCE } from '../../shared/theme/metrics';
import { Card, CardSegment } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../shared/ui/FloatingAddButton';
import { PaymentRow } from './PaymentRow';

type ExpenseRowProps = { expense: ListedExpense; showYear: boolean };

const ExpenseRow = memo(({ expense, showYear }: ExpenseRowProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatPerson } = formatter;
  const navigation = useNavigation();
  const title = formatExpenseTitle(formatter, expense);
  const category = t(`vocabulary.category.${expense.category}`);
  return (
    <PaymentRow
      payment={expense}
      title={title || category}
      detail={joinParts(
        title !== '' && category,
        expense.coverage && t(`vocabulary.coverage.${expense.coverage}`),
        formatPerson(expense.payer),
        expense.subsidyEligible && t('costs.eligible'),
      )}
      showYear={showYear}
      onPress={() =>
        navigation.navigate('ExpenseForm', { expenseId: expense.id })
      }
    />
  );
});

const NoExpensesCard = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card unpadded>
      <EmptyState
        icon={ReceiptText}
        title={t('costs.empty.title')}
        message={t('costs.empty.message')}
      />
    </Card>
  );
};

type ExpenseListProps = {
  expenses: readonly ListedExpense[];
  header: ReactElement;
};

export const ExpenseList = ({
  expenses,
  header,
}: ExpenseListProps): ReactNode => {
  const spansYears =
    expenses[0]?.date.slice(0, 4) !== expenses.at(-1)?.date.slice(0, 4);
  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      data={expenses}
      keyExtractor={({ id }) => id}
      // Anchoring to a row would scroll the totals out of view when the period changes.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={NoExpensesCard}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === expenses.length - 1}
        >
          <ExpenseRow expense={item} showYear={spansYears} />
        </CardSegment>
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
