import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { DateRange } from '../../shared/dates/localDate';
import { Divider } from '../../shared/ui/Card';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';

type DateRangeFieldsProps = {
  range: DateRange;
  onChange: (range: DateRange) => void;
};

export const DateRangeFields = ({
  range,
  onChange,
}: DateRangeFieldsProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('costs.field.from')}
        value={range.from}
        onChange={from => onChange({ ...range, from })}
      />
      <Divider />
      <DateTimeField
        mode="date"
        label={t('costs.field.to')}
        value={range.to}
        error={
          range.to < range.from ? t('costs.field.endBeforeStart') : undefined
        }
        onChange={to => onChange({ ...range, to })}
      />
    </>
  );
};
