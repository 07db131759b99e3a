import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import type { ListedItem } from '@/domain/media/item';
import type { MediaLibrary } from '@/ports/media-library';

/** A folder of pictures as a library that deletes nothing. An item's id is its file name. */
export async function openFolderLibrary(
  folder: string,
  takenAtByName: Map<string, number>,
): Promise<MediaLibrary> {
  const entries = await readdir(folder, { withFileTypes: true });
  const names = entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort();
  const pathOf = (id: string) => join(folder, id);

  async function listItem(id: string): Promise<ListedItem> {
    const { mtimeMs } = await stat(pathOf(id));
    const picture = sharp(pathOf(id));
    const metadata = await picture.metadata().catch(() => null);
    return {
      id,
      type: 'photo',
      fileName: id,
      takenAt: takenAtByName.get(id) ?? null,
      modifiedAt: Math.round(mtimeMs),
      widthPx: metadata?.autoOrient.width ?? null,
      heightPx: metadata?.autoOrient.height ?? null,
      durationMs: null,
      isFavourite: false,
      isScreenCapture: false,
    };
  }

  async function describeFile(id: string) {
    const { size } = await stat(pathOf(id));
    return { id, bytes: size, folder: null, isCloudOnly: false };
  }

  return {
    deletesPermanently: true,
    deleteLimit: 1,
    access: async () => 'granted',
    requestAccess: async () => 'granted',
    list: (offset, limit) => Promise.all(names.slice(offset, offset + limit).map(listItem)),
    describe: (ids) => Promise.all(ids.map(describeFile)),
    greyThumbnail: (id, sidePx) =>
      sharp(pathOf(id))
        .autoOrient()
        .resize(sidePx, sidePx, { fit: 'fill' })
        .flatten({ background: 'white' })
        .greyscale()
        .raw()
        .toBuffer(),
    async digest(id) {
      const content = await readFile(pathOf(id));
      return createHash('sha256').update(content).digest('hex');
    },
    previewUri: async (id) => pathToFileURL(pathOf(id)).href,
    existing: (ids) => Promise.all(ids.filter((id) => names.includes(id)).map(listItem)),
    delete: async () => 'cancelled',
  };
}
