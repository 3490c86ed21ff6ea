import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card } from '../../shared/ui/Card';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';

type PassphraseInputProps = Pick<
  TextInputProps,
  'secureTextEntry' | 'autoCapitalize' | 'autoCorrect' | 'spellCheck'
>;

type PassphraseCardProps = {
  /** Renders the fields, each of which takes `inputProps`. */
  children: (inputProps: PassphraseInputProps) => ReactNode;
};

/** Passphrase fields, masked until the user ticks the checkbox below them. */
export const PassphraseCard = ({
  children,
}: PassphraseCardProps): ReactNode => {
  const { t } = useFormatter();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Card>
      {children({
        secureTextEntry: !isVisible,
        autoCapitalize: 'none',
        autoCorrect: false,
        spellCheck: false,
      })}
      <CheckboxField
        label={t('backup.showPassphrase')}
        value={isVisible}
        onChange={setIsVisible}
      />
    </Card>
  );
};
