import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { savePreferences } from '../../features/settings/preferences';
import { useSettings } from '../../features/settings/useSettings';
import { Card, Divider } from '../../shared/ui/Card';
import { SwitchField } from '../../shared/ui/fields/SwitchField';
import { HideNamesField } from './HideNamesField';

export const ReminderSettingsCard = (): ReactNode => {
  const { t } = useFormatter();
  const { soundEnabled } = useSettings();
  const runSavePreferences = useAction(savePreferences);
  return (
    <Card unpadded caption={t('reminders.settings.title')} style={styles.card}>
      <SwitchField
        icon={Volume2}
        label={t('reminders.settings.sound')}
        value={soundEnabled}
        onChange={value => runSavePreferences({ soundEnabled: value })}
      />
      <Divider />
      <HideNamesField />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingBottom: 12 } });
