import { Fragment, useState, type ReactNode } from 'react';
import type { StoredEmbryoWithCycle } from '../../features/embryos/embryoStorage';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { Divider } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

const COLLAPSED_ROW_COUNT = 4;

type StoredEmbryoListProps = {
  embryos: readonly StoredEmbryoWithCycle[];
  /** Replaces each row's chevron. */
  trailing?: ReactNode;
  onSelect: (embryo: StoredEmbryoWithCycle) => void;
};

export const StoredEmbryoList = ({
  embryos,
  trailing,
  onSelect,
}: StoredEmbryoListProps): ReactNode => {
  const { t, formatCycleTitle, formatDate, formatEmbryo } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEmbryos = isExpanded
    ? embryos
    : embryos.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleEmbryos.map(embryo => (
        <Fragment key={embryo.entry.id}>
          <Divider />
          <ListRow
            title={formatEmbryo({
              ...embryo.entry,
              count: embryo.remainingCount,
            })}
            description={joinParts(
              formatCycleTitle(embryo.cycle),
              formatDate(embryo.visit.date, 'dayMonthYear'),
            )}
            trailing={trailing}
            onPress={() => onSelect(embryo)}
          />
        </Fragment>
      ))}
      {visibleEmbryos.length < embryos.length && (
        <Button
          variant="link"
          label={t('visits.storage.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};
