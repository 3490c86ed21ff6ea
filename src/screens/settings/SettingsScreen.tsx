import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { ReminderSettingsCard } from '../../widgets/reminders/ReminderSettingsCard';
import { DeleteAllCard } from '../../widgets/settings/DeleteAllCard';
import { GeneralSettingsCard } from '../../widgets/settings/GeneralSettingsCard';
import { InformationLinksCard } from '../../widgets/settings/InformationLinksCard';
import { NameSettingsCard } from '../../widgets/settings/NameSettingsCard';
import { PrivacySettingsCard } from '../../widgets/settings/PrivacySettingsCard';

export const SettingsScreen = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Screen title={t('common.tabs.Settings')} isTab>
      <ScrollContent>
        <PrivacySettingsCard />
        <ReminderSettingsCard />
        <NameSettingsCard />
        <GeneralSettingsCard />
        <InformationLinksCard />
        <DeleteAllCard />
      </ScrollContent>
    </Screen>
  );
};
