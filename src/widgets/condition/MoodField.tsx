import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { ConditionForm } from '../../features/condition/conditionForm';
import { formatMood } from '../../features/condition/formatCondition';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { MoodCard } from './MoodCard';
import { MoodPicker } from './MoodPicker';

type MoodFieldProps = { form: ConditionForm };

export const MoodField = memo(({ form }: MoodFieldProps): ReactNode => {
  const { t } = useFormatter();
  const { field } = useController({ control: form.control, name: 'mood' });
  const mood = field.value;
  return (
    <MoodCard
      title={joinParts(
        t('condition.mood'),
        mood !== null && formatMood(t, mood),
      )}
      link={
        mood !== null && (
          <Button
            variant="link"
            label={t('condition.clearMood')}
            onPress={() => field.onChange(null)}
          />
        )
      }
    >
      <MoodPicker value={mood} onChange={field.onChange} />
    </MoodCard>
  );
});
