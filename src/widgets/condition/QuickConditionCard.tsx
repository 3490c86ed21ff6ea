import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  listSymptomOptions,
  selectQuickSymptoms,
} from '../../domain/condition/symptoms';
import { useToday } from '../../features/clock/useClock';
import {
  saveMood,
  toggleLoggedSymptom,
} from '../../features/condition/conditionActions';
import {
  useQuickCondition,
  type QuickCondition,
} from '../../features/condition/conditionQueries';
import { formatTemperature } from '../../features/condition/formatCondition';
import { useAction } from '../../features/data/useAction';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { QueryContent } from '../../shared/ui/QueryContent';
import { MoodCard } from './MoodCard';
import { MoodPicker } from './MoodPicker';
import { SymptomChips } from './SymptomChips';

const QuickConditionFields = ({
  log,
  recentLogs,
}: QuickCondition): ReactNode => {
  const { t } = useFormatter();
  const { customSymptoms } = useSettings();
  const navigation = useNavigation();
  const runSaveMood = useAction(saveMood);
  const runToggleSymptom = useAction(toggleLoggedSymptom);
  const { date, temperature, note } = log;
  const summary = joinParts(
    temperature !== null && formatTemperature(temperature),
    note,
  );
  return (
    <>
      <MoodPicker
        value={log.mood}
        onChange={mood => runSaveMood({ date, mood })}
      />
      <SymptomChips
        options={selectQuickSymptoms(
          listSymptomOptions(customSymptoms),
          recentLogs,
        )}
        selectedSymptoms={log.symptoms}
        onToggle={symptom => runToggleSymptom({ date, symptom })}
      >
        <Chip
          label={t('condition.more')}
          onPress={() => navigation.navigate('ConditionForm', { date })}
        />
      </SymptomChips>
      {summary !== '' && (
        <AppText variant="label" color="muted" numberOfLines={2}>
          {summary}
        </AppText>
      )}
    </>
  );
};

export const QuickConditionCard = (): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const query = useQuickCondition(useToday());
  return (
    <MoodCard
      title={t('condition.prompt')}
      link={
        <Button
          variant="link"
          label={t('condition.history')}
          onPress={() => navigation.navigate('ConditionHistory')}
        />
      }
    >
      <QueryContent query={query}>
        {condition => <QuickConditionFields {...condition} />}
      </QueryContent>
    </MoodCard>
  );
};
