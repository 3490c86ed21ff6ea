import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { NameSuggestion } from '../../domain/medications/nameSuggestions';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useNameSuggestions } from '../../features/medications/useMedications';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';
import { Chip } from '../../shared/ui/Chip';
import { ChipRow } from '../../shared/ui/layout';
import { ROUTE_ICONS } from './MedicationBadge';

type NameSuggestionsProps = {
  /** The current text of the name field. */
  text: string;
  onPick: (suggestion: NameSuggestion) => void;
  /** Called when the user types a suggested name to its end instead of picking it. */
  onExactMatch: (suggestion: NameSuggestion) => void;
};

export const NameSuggestions = ({
  text,
  onPick,
  onExactMatch,
}: NameSuggestionsProps): ReactNode => {
  const { t } = useFormatter();
  const suggestions = useNameSuggestions(text);
  // A name that was typed in full is still offered, because picking it fills the route and unit.
  const [acceptedName, setAcceptedName] = useState(text);
  const reportExactMatch = useEffectEvent(() => {
    const match = suggestions.find(
      ({ name }) =>
        normalizeSearchText(name) === normalizeSearchText(text.trim()),
    );
    if (match && text !== acceptedName) onExactMatch(match);
  });
  useEffect(() => reportExactMatch(), [text]);

  if (suggestions.length === 0 || (text !== '' && text === acceptedName))
    return null;
  return (
    <ChipRow role="group" aria-label={t('medications.form.suggestions')}>
      {suggestions.map(({ name, route, unit }) => (
        <Chip
          key={name}
          label={name}
          icon={ROUTE_ICONS[route]}
          onPress={() => {
            setAcceptedName(name);
            onPick({ name, route, unit });
          }}
        />
      ))}
    </ChipRow>
  );
};
