import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import glyphs from '@data/glyphs.json';
import licences from '@data/licences.json';
import {dependencies} from '../package.json';

test("each icon has the code that the font's package gives it", () => {
  expect(allGlyphs).toMatchObject(glyphs);
});

test('the Licences screen names every dependency; `npm run licences` brings it up to date', () => {
  const named = licences.flatMap(({works}) => works.map(({name}) => name));
  expect(named).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
