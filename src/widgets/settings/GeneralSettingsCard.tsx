import type { ReactNode } from 'react';
import { MESSENGERS, preferencesSchema } from '../../domain/records/settings';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { savePreferences } from '../../features/settings/preferences';
import { useSettings } from '../../features/settings/useSettings';
import { Card, Divider } from '../../shared/ui/Card';
import { SelectField } from '../../shared/ui/fields/SelectField';

export const GeneralSettingsCard = (): ReactNode => {
  const { t } = useFormatter();
  const settings = useSettings();
  const runSavePreferences = useAction(savePreferences);
  return (
    <Card unpadded caption={t('settings.sections.general')}>
      <SelectField
        label={t('settings.messenger')}
        options={MESSENGERS.map(value => ({
          value,
          label: t(`settings.messengers.${value}`),
        }))}
        value={settings.messenger}
        onChange={messenger => runSavePreferences({ messenger })}
      />
      <Divider />
      <SelectField
        label={t('settings.language')}
        options={preferencesSchema.shape.language.options.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={settings.language}
        onChange={language => runSavePreferences({ language })}
      />
      <Divider />
      <SelectField
        label={t('settings.theme')}
        options={preferencesSchema.shape.theme.options.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={settings.theme}
        onChange={theme => runSavePreferences({ theme })}
      />
    </Card>
  );
};
