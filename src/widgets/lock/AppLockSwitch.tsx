import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useAuthentication } from '../../features/lock/useAppLock';
import { savePreferences } from '../../features/settings/preferences';
import { useSettings } from '../../features/settings/useSettings';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { SwitchField } from '../../shared/ui/fields/SwitchField';

export const AppLockSwitch = (): ReactNode => {
  const { t } = useFormatter();
  const { lockEnabled } = useSettings();
  const authenticateUser = useAuthentication();
  const runSavePreferences = useAction(savePreferences);
  const [errorCode, setErrorCode] = useState<'noPasscode' | 'failed' | null>(
    null,
  );

  const setLockEnabled = async (isEnabled: boolean): Promise<void> => {
    setErrorCode(null);
    if (isEnabled) {
      // If the prompt does not work on this phone, the lock would make the records unreachable.
      const result = await authenticateUser();
      if (result !== 'authenticated') return setErrorCode(result);
    }
    await runSavePreferences({ lockEnabled: isEnabled });
  };

  return (
    <>
      <SwitchField
        icon={LockKeyhole}
        label={t('lock.setting')}
        description={t('lock.settingDescription')}
        value={lockEnabled}
        onChange={setLockEnabled}
      />
      {errorCode && (
        <FieldError error={t(`lock.notEnabled.${errorCode}`)} belowRow />
      )}
    </>
  );
};
