import times from 'lodash/times';
import { splitPages } from './fileLimits';

it.each([
  [120, [120]],
  [121, [120, 1]],
])('splits %i pages into files of %j pages', (pageCount, expected) => {
  const pages = times(pageCount, index => ({
    pageNumber: index + 1,
    sectionTitle: '',
    blocks: [],
  }));

  expect(splitPages(pages).map(filePages => filePages.length)).toEqual(expected);
});
