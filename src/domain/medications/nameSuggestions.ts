import type { Language } from '../../shared/language';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';
import type { Medication, MedicationRoute } from '../records/medication';

/** It has no dose: that is only ever the clinic's to give. */
export type NameSuggestion = Pick<Medication, 'name' | 'route' | 'unit'>;

type CatalogEntry = [
  englishName: string,
  japaneseName: string,
  route: MedicationRoute,
  unit: string,
];

const CATALOG: readonly CatalogEntry[] = [
  ['Clomid', 'クロミッド', 'oral', 'tablet'],
  ['Letrozole', 'レトロゾール', 'oral', 'tablet'],
  ['Relugolix', 'レルミナ', 'oral', 'tablet'],
  ['Estradiol', 'ジュリナ', 'oral', 'tablet'],
  ['Premarin', 'プレマリン', 'oral', 'tablet'],
  ['Duphaston', 'デュファストン', 'oral', 'tablet'],
  ['Chlormadinone', 'ルトラール', 'oral', 'tablet'],
  ['Cabergoline', 'カバサール', 'oral', 'tablet'],
  ['Gonal-f', 'ゴナールエフ', 'injection', 'IU'],
  ['hMG', 'hMG', 'injection', 'IU'],
  ['hCG', 'hCG', 'injection', 'IU'],
  ['Rekovelle', 'レコベル', 'injection', 'µg'],
  ['Ovidrel', 'オビドレル', 'injection', 'µg'],
  ['Cetrotide', 'セトロタイド', 'injection', 'mg'],
  ['Ganirelix', 'ガニレスト', 'injection', 'mg'],
  ['Estradiol patch', 'エストラーナテープ', 'patch', 'patch'],
  ['Lutinus', 'ルティナス', 'vaginal', 'tablet'],
  ['Utrogestan', 'ウトロゲスタン', 'vaginal', 'piece'],
  ['Luteum', 'ルテウム', 'vaginal', 'piece'],
  ['Crinone', 'ワンクリノン', 'vaginal', 'applicator'],
  ['Buserelin', 'ブセレキュア', 'other', 'spray'],
  ['Nafarelin', 'ナサニール', 'other', 'spray'],
];

const MAX_SUGGESTION_COUNT = 4;

/** Names that contain `text`: those in `history` first, then the catalog's. Blank text lists history only. */
export const suggestMedicationNames = (
  text: string,
  history: readonly NameSuggestion[],
  language: Language,
): NameSuggestion[] => {
  const query = normalizeSearchText(text.trim());
  const findQueryIndex = ({ name }: NameSuggestion): number =>
    normalizeSearchText(name).indexOf(query);
  // One character occurs inside most names, so it matches only at the start.
  const isMatch = (candidate: NameSuggestion): boolean =>
    query.length > 1
      ? findQueryIndex(candidate) >= 0
      : findQueryIndex(candidate) === 0;
  const listMatches = (candidates: readonly NameSuggestion[]) =>
    candidates
      .filter(isMatch)
      .sort((first, second) => findQueryIndex(first) - findQueryIndex(second));

  const catalog = CATALOG.map(([en, ja, route, unit]) => ({
    name: { en, ja }[language],
    route,
    unit,
  }));
  const suggestionsByName = new Map<string, NameSuggestion>();
  for (const suggestion of [
    ...listMatches(history),
    ...(query === '' ? [] : listMatches(catalog)),
  ]) {
    const key = normalizeSearchText(suggestion.name);
    if (!suggestionsByName.has(key)) suggestionsByName.set(key, suggestion);
  }
  return [...suggestionsByName.values()].slice(0, MAX_SUGGESTION_COUNT);
};
