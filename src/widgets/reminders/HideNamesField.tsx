import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { savePreferences } from '../../features/settings/preferences';
import { useSettings } from '../../features/settings/useSettings';
import { CardSection } from '../../shared/ui/Card';
import { SwitchField } from '../../shared/ui/fields/SwitchField';
import { useStackedLayout } from '../../shared/ui/viewPlatform';
import { NotificationPreview } from './NotificationPreview';

export const HideNamesField = (): ReactNode => {
  const { t } = useFormatter();
  const { hideMedicationNames } = useSettings();
  const runSavePreferences = useAction(savePreferences);
  // At large text sizes the label's longest word needs the icon's width.
  const isTextLarge = useStackedLayout();
  return (
    <>
      <SwitchField
        icon={isTextLarge ? undefined : EyeOff}
        label={t('reminders.settings.hideNames')}
        value={hideMedicationNames}
        onChange={value => runSavePreferences({ hideMedicationNames: value })}
      />
      <CardSection>
        <NotificationPreview hideMedicationNames={hideMedicationNames} />
      </CardSection>
    </>
  );
};
