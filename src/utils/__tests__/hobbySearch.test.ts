import {buildHobby} from '../../__tests__/support/builders';
import {searchHobbies} from '../hobbySearch';

const HOBBIES = ['Basket weaving', 'Weaving', 'Macramé', 'Cross-stitch'].map((name, index) =>
  buildHobby(index, name),
);

it.each([
  ['MACRAME', ['Macramé']],
  ['cross stitch ', ['Cross-stitch']],
  ['weav', ['Weaving', 'Basket weaving']],
  ['curling', []],
])('finds hobbies for "%s"', (searchText, expectedNames) => {
  expect(searchHobbies(HOBBIES, searchText).map(hobby => hobby.name)).toEqual(expectedNames);
});
