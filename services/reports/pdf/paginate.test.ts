import { paginateBlocks } from './paginate';

function paginateNames(blocks) {
  return paginateBlocks(blocks, 100).map(body => body.map(block => block.name));
}

it('moves a heading to the page of its first row', () => {
  const blocks = [
    { name: 'chart', heightPx: 70 },
    { name: 'heading', heightPx: 20, isKeptWithNext: true },
    { name: 'row', heightPx: 20 },
  ];

  expect(paginateNames(blocks)).toEqual([['chart'], ['heading', 'row']]);
});

it('repeats the header of a table on its next page', () => {
  const header = { name: 'header', heightPx: 20 };
  const rows = ['first', 'second'].map(name => ({
    name,
    heightPx: 50,
    continuationHeader: [header],
  }));

  expect(paginateNames([header, ...rows])).toEqual([
    ['header', 'first'],
    ['header', 'second'],
  ]);
});

it('breaks a group that is taller than a page', () => {
  const rows = ['first', 'second', 'third'].map(name => ({
    name,
    heightPx: 40,
    isKeptWithNext: true,
  }));

  expect(paginateNames(rows)).toEqual([['first', 'second'], ['third']]);
});
