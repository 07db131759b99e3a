import { Paths } from 'expo-file-system';
import { cancel, listContents, unzip } from 'react-native-zip-archive';
import { Gunzip } from '../../modules/gunzip';
import { archives } from './archives';

const mockDeleted = [];

jest.mock('../../modules/gunzip', () => ({ Gunzip: { open: async () => 1, read: jest.fn() } }));
jest.mock('react-native-zip-archive', () => ({
  cancel: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    return { uri, exists: true, create() {}, copy() {}, delete: () => mockDeleted.push(uri) };
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const member = { path: 'logs/report [1].txt', sizeBytes: 90e6, isEncrypted: false };

async function unpackMember(signal = new AbortController().signal) {
  const zip = await archives.openZip('file:///report.zip');
  return zip.unpack([member], signal);
}

beforeEach(() => {
  mockDeleted.length = 0;
  listContents.mockResolvedValue([]);
  Paths.availableDiskSpace = 10e9;
});

test('the zip library gets a path without percent-encoding', async () => {
  await archives.openZip('file:///Inbox/my%20report.zip');
  expect(listContents).toHaveBeenLastCalledWith('/Inbox/my report.zip');
});

test('a content URI is read through a copy in the cache', async () => {
  await archives.openZip('content://downloads/7');
  expect(listContents).toHaveBeenLastCalledWith(expect.stringMatching(/^\/cache\/.*\.zip$/));
});

test('the copy is deleted when it cannot be listed', async () => {
  listContents.mockRejectedValue(new Error('Zip headers not found'));
  await archives.openZip('content://downloads/7').catch(() => {});
  expect(mockDeleted).toEqual([expect.stringMatching(/^file:\/\/\/cache\/zip-/)]);
});

test('a member’s URI is fully encoded', async () => {
  const zip = await archives.openZip('file:///report.zip');
  expect(zip.uriOf(member)).toMatch(/\/logs\/report%20%5B1%5D\.txt$/);
});

test.each([
  [10e6, 'diskFull'],
  [10e9, 'damaged'],
])('a failure to unpack with %d bytes free is %s', async (freeBytes, problem) => {
  Paths.availableDiskSpace = freeBytes;
  unzip.mockRejectedValue(new Error('failed to write extracted file'));
  await expect(unpackMember()).rejects.toMatchObject({ problem });
});

test('cancelling stops the zip library', async () => {
  const controller = new AbortController();
  unzip.mockImplementation(async () => controller.abort());
  await unpackMember(controller.signal);
  expect(cancel).toHaveBeenCalled();
});

test('a gzip stream that breaks off is damaged', async () => {
  Gunzip.read.mockRejectedValue(new Error('Unexpected end of ZLIB input stream'));
  const gzip = await archives.openGzip('file:///sysdiagnose.tar.gz');
  await expect(gzip.read(1024)).rejects.toMatchObject({ problem: 'damaged' });
});
