import { File } from 'expo-file-system';
import { bytesWithin } from './pickedBytes';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function pickedCopy(size) {
  const copy = { size, exists: true, bytes: jest.fn(async () => new Uint8Array(size)), delete: jest.fn() };
  File.mockImplementation(() => copy);
  return copy;
}

test('a file at the limit is read, and its copy removed', async () => {
  const copy = pickedCopy(10);
  expect(await bytesWithin({ uri: 'file:///cache/a.csv' }, 10)).toHaveLength(10);
  expect(copy.delete).toHaveBeenCalled();
});

test('a larger file is removed unread', async () => {
  const copy = pickedCopy(11);
  expect(await bytesWithin({ uri: 'file:///cache/a.csv' }, 10)).toBeUndefined();
  expect(copy.bytes).not.toHaveBeenCalled();
  expect(copy.delete).toHaveBeenCalled();
});
