import { itemOfRow, showsMoreThanTop, topBlocksOf, topOfRow } from './geometry';

// Headings at 0 and 2, so the first five records end at row 6.
const blocks = topBlocksOf(20, [0, 2, 9]);

const geometryWith = ({ partHeights = [300, 148, 148, 100, 100, 100], scrolled = 0 } = {}) => ({
  blocks,
  partHeights,
  list: {
    getLayout: (item) => (item === 0 ? { y: 0, height: 896 } : { y: 796 + item * 100, height: 100 }),
    getAbsoluteLastScrollOffset: () => scrolled,
    getWindowSize: () => ({ height: 700 }),
    computeVisibleIndices: () => ({ endIndex: 3 }),
  },
});

test('the first five records and their headings are one item', () => {
  expect([0, 6, 7, 8].map((row) => itemOfRow(blocks, row))).toEqual([0, 0, 1, 2]);
  expect(topBlocksOf(2, [0])).toEqual([{ start: 0, record: 1 }]);
});

test('a row’s place comes from the parts above it, or from the list while it is in reach', () => {
  expect([0, 2, 4, 9, 10].map((row) => topOfRow(geometryWith(), row))).toEqual([
    300,
    448,
    596,
    1096,
    Infinity,
  ]);
});

test('lower rows show once the list is scrolled, or the first ones shrink', () => {
  expect(showsMoreThanTop(geometryWith({ scrolled: 150 }))).toBe(false);
  expect(showsMoreThanTop(geometryWith({ scrolled: 200 }))).toBe(true);
  expect(showsMoreThanTop(geometryWith({ scrolled: 150, partHeights: [300, 128, 80, 80, 80, 80] }))).toBe(
    true,
  );
});
