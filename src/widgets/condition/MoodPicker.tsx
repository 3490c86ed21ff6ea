import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMood } from '../../features/condition/formatCondition';
import { useFormatter } from '../../features/localisation/useFormatter';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { Touchable } from '../../shared/ui/Touchable';
import { MoodFace, MOODS } from './MoodFace';

const OPTION_SIZE = 52;

type MoodPickerProps = {
  value: number | null;
  onChange: (mood: number) => void;
};

export const MoodPicker = ({ value, onChange }: MoodPickerProps): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('condition.mood')} style={styles.row}>
      {MOODS.map(mood => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('condition.moodOption', {
              mood,
              name: formatMood(t, mood),
            })}
            onPress={() => onChange(mood)}
            style={[
              styles.option,
              isSelected && {
                backgroundColor: colors.moodTints[mood - 1],
                borderColor: colors.accentText,
              },
            ]}
          >
            <MoodFace
              mood={mood}
              size={30}
              color={isSelected ? 'ink' : 'muted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    borderRadius: OPTION_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.well,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
}));
