import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import type { CycleSummary } from '../../features/history/treatmentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { ComparisonTable } from './ComparisonTable';

/** Cells align across columns, so the table cannot be virtualized. It grows by pages instead. */
const COLUMNS_PER_PAGE = 20;

const FILTERS = ['all', 'retrievals', 'transfers'] as const;

type ComparisonFilter = (typeof FILTERS)[number];

const FILTER_PREDICATES: Record<
  ComparisonFilter,
  (summary: CycleSummary) => boolean
> = {
  all: () => true,
  retrievals: ({ retrievalCount }) => retrievalCount > 0,
  transfers: ({ transferCount }) => transferCount > 0,
};

type CycleComparisonProps = { summaries: readonly CycleSummary[] };

export const CycleComparison = ({
  summaries,
}: CycleComparisonProps): ReactNode => {
  const { t } = useFormatter();
  const [filter, setFilter] = useState<ComparisonFilter>('all');
  const [columnCount, setColumnCount] = useState(COLUMNS_PER_PAGE);
  const matchingSummaries = summaries.filter(FILTER_PREDICATES[filter]);
  return (
    <>
      <SegmentedControl
        label={t('history.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`history.filter.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <Card unpadded caption={t('history.comparison')}>
        {matchingSummaries.length > 0 ? (
          <ComparisonTable
            key={filter}
            summaries={matchingSummaries.slice(0, columnCount)}
          />
        ) : (
          <EmptyState
            icon={Columns3}
            title={t('history.emptyTitle')}
            message={t(`history.emptyMessage.${filter}`)}
          />
        )}
      </Card>
      {matchingSummaries.length > columnCount && (
        <Button
          variant="link"
          label={t('history.addEarlier')}
          onPress={() => setColumnCount(columnCount + COLUMNS_PER_PAGE)}
        />
      )}
    </>
  );
};
