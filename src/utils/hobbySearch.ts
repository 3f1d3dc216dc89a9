import type {CatalogResponse, HobbyResponse} from '../api/generated';
import {normalizeSearchText} from './searchText';

export function listAllHobbies(catalog: CatalogResponse): HobbyResponse[] {
  return catalog.categories.flatMap(category => category.hobbies);
}

/** Matches names ignoring case, accents, spaces and punctuation. Prefix matches come first. */
export function searchHobbies(hobbies: HobbyResponse[], searchText: string): HobbyResponse[] {
  const normalizedText = normalizeSearchText(searchText);
  return hobbies
    .map(hobby => ({hobby, matchIndex: normalizeSearchText(hobby.name).indexOf(normalizedText)}))
    .filter(({matchIndex}) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({hobby}) => hobby);
}
