import { Asset, getPermissionsAsync, Query } from 'expo-media-library';
import { MediaFacts } from '../../modules/media-facts';
import { mediaLibrary } from './media-library';

jest.mock('../../modules/media-facts', () => ({
  MediaFacts: { describe: jest.fn(), preview: jest.fn() },
}));
jest.mock('expo-media-library', () => {
  class FakeQuery {}
  for (const step of ['within', 'orderBy', 'offset', 'limit', 'exeForMetadata']) {
    FakeQuery.prototype[step] = jest.fn().mockReturnThis();
  }
  return {
    Query: FakeQuery,
    Asset: Object.assign(jest.fn(), { delete: jest.fn() }),
    AssetField: {},
    MediaType: { IMAGE: 'image', VIDEO: 'video' },
    MediaSubtype: { SCREENSHOT: 'screenshot', SCREEN_RECORDING: 'screenRecording' },
    getPermissionsAsync: jest.fn(),
  };
});

test.each([
  ['limited', { status: 'granted', granted: true, accessPrivileges: 'limited' }],
  ['granted', { status: 'granted', granted: true, accessPrivileges: 'all' }],
  ['denied', { status: 'denied', granted: false }],
  ['notAsked', { status: 'undetermined', granted: false }],
])('reads access as %s', async (access, response) => {
  getPermissionsAsync.mockResolvedValue(response);
  expect(await mediaLibrary.access()).toBe(access);
});

test('an item without a capture date takes the date of its file', async () => {
  Query.prototype.exeForMetadata.mockResolvedValue([
    { creationTime: null, modificationTime: 5000 },
  ]);
  expect(await mediaLibrary.list(0, 1)).toMatchObject([{ takenAt: 5000 }]);
});

test("the date of an edit is given in the listing's whole milliseconds", async () => {
  MediaFacts.describe.mockResolvedValue([{ id: 'ph://a', modifiedSeconds: 1700000000.1236 }]);
  expect(await mediaLibrary.existing(['ph://a'])).toMatchObject([{ modifiedAt: 1700000000124 }]);
});

test('a size of zero is unknown', async () => {
  MediaFacts.describe.mockResolvedValue([{ id: 'ph://a', bytes: 0 }]);
  expect(await mediaLibrary.describe(['ph://a'])).toMatchObject([{ bytes: null }]);
});

test('an iOS item without a local picture has no preview', async () => {
  MediaFacts.preview.mockResolvedValue(null);
  expect(await mediaLibrary.previewUri('ph://a', 300)).toBeNull();
});

test.each([
  ['iOS', 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)'],
  ['Android', "User didn't grant write permission to requested files."],
])('a cancel on %s is no fault', async (_system, message) => {
  Asset.delete.mockRejectedValue(new Error(message));
  expect(await mediaLibrary.delete(['a'])).toBe('cancelled');
});

test('any other refusal to delete is a fault', async () => {
  Asset.delete.mockRejectedValue(new Error('Invalid Uri'));
  await expect(mediaLibrary.delete(['a'])).rejects.toThrow('Invalid Uri');
});
