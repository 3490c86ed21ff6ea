import type { ReactNode } from 'react';
import {
  preferencesSchema,
  secureSettingsSchema,
} from '../../domain/records/settings';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { savePreferences } from '../../features/settings/preferences';
import { saveSecureSettings } from '../../features/settings/secureSettings';
import { useSettings } from '../../features/settings/useSettings';
import { Card, Divider } from '../../shared/ui/Card';
import { TextSettingRow } from './TextSettingRow';

export const NameSettingsCard = (): ReactNode => {
  const { t } = useFormatter();
  const settings = useSettings();
  const runSavePreferences = useAction(savePreferences);
  const runSaveSecureSettings = useAction(saveSecureSettings);
  return (
    <Card unpadded caption={t('settings.sections.names')}>
      <TextSettingRow
        label={t('settings.partnerName')}
        hint={t('settings.partnerNameHint')}
        value={settings.partnerName}
        placeholder={t('common.notSet')}
        schema={secureSettingsSchema.shape.partnerName}
        onSave={partnerName => runSaveSecureSettings({ partnerName })}
      />
      <Divider />
      <TextSettingRow
        label={t('settings.myPayerName')}
        hint={t('settings.payerNameHint')}
        value={settings.myPayerName}
        placeholder={t('vocabulary.person.me')}
        schema={preferencesSchema.shape.myPayerName}
        onSave={myPayerName => runSavePreferences({ myPayerName })}
      />
      <Divider />
      <TextSettingRow
        label={t('settings.partnerPayerName')}
        hint={t('settings.payerNameHint')}
        value={settings.partnerPayerName}
        placeholder={settings.partnerName || t('vocabulary.person.partner')}
        schema={preferencesSchema.shape.partnerPayerName}
        onSave={partnerPayerName => runSavePreferences({ partnerPayerName })}
      />
      <Divider />
      <TextSettingRow
        label={t('settings.currency')}
        hint={t('settings.currencyHint')}
        value={settings.currency}
        schema={secureSettingsSchema.shape.currency}
        onSave={currency => runSaveSecureSettings({ currency })}
      />
    </Card>
  );
};
