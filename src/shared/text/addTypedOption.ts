import { normalizeSearchText } from './normalizeSearchText';

type OptionCatalog = {
  options: readonly string[];
  formatOption: (option: string) => string;
};

/** Returns `selectedOptions` plus `text`. Text that names an existing option selects that option. */
export const addTypedOption = (
  selectedOptions: string[],
  text: string,
  { options, formatOption }: OptionCatalog,
): string[] => {
  const name = text.trim();
  if (name === '') return selectedOptions;
  const existingOption = [...options, ...selectedOptions].find(
    option =>
      normalizeSearchText(formatOption(option)) === normalizeSearchText(name),
  );
  return [...new Set([...selectedOptions, existingOption ?? name])];
};
