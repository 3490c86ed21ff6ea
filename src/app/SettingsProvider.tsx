import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { createFormatter } from '../features/localisation/formatter';
import { getI18n, resolveLanguage } from '../features/localisation/i18n';
import { FormatterContext } from '../features/localisation/useFormatter';
import type { Settings } from '../features/settings/readSettings';
import { SettingsContext } from '../features/settings/useSettings';
import { useServices } from '../services/ServicesContext';
import { ThemeNameContext } from '../shared/theme/theme';
import { useViewPlatform } from '../shared/ui/viewPlatform';

type SettingsProviderProps = { settings: Settings; children: ReactNode };

/** Provides `settings` and the language, formatter and theme that follow from them. */
export const SettingsProvider = ({
  settings,
  children,
}: SettingsProviderProps): ReactNode => {
  const { getLanguageTags } = useServices();
  const { applyNativeTheme } = useViewPlatform();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName =
    settings.theme === 'system' ? systemThemeName : settings.theme;
  const language = resolveLanguage(settings.language, getLanguageTags());
  const { currency, partnerName, myPayerName, partnerPayerName } = settings;
  const formatter = useMemo(
    () =>
      createFormatter(language, {
        currency,
        partnerName,
        myPayerName,
        partnerPayerName,
      }),
    [language, currency, partnerName, myPayerName, partnerPayerName],
  );

  useEffect(() => {
    applyNativeTheme?.(settings.theme);
  }, [applyNativeTheme, settings.theme]);

  return (
    <SettingsContext value={settings}>
      <I18nextProvider i18n={getI18n(language)}>
        <FormatterContext value={formatter}>
          <ThemeNameContext value={themeName}>
            <StatusBar
              barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
            />
            {children}
          </ThemeNameContext>
        </FormatterContext>
      </I18nextProvider>
    </SettingsContext>
  );
};
