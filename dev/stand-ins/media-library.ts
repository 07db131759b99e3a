import type { ListedItem } from '@/domain/media/item';
import type { MediaAccess, MediaLibrary } from '@/ports/media-library';
import { toGreyPixels, toSvgUri } from './media/drawing';
import { sampleLibrary, type SampleItem } from './media/samples';

// Android's own limit.
const DELETE_LIMIT = 2000;
// With limited access, the user has chosen the latest few.
const CHOSEN_COUNT = 16;

interface Options {
  now: number;
  /** Stands in for the system's dialog. */
  confirmDelete(count: number): boolean | Promise<boolean>;
  /** In place of the sample library, oldest first. */
  items?: SampleItem[];
}

interface StandInMediaLibrary extends MediaLibrary {
  /** `access` is how the user answers the prompt, or has answered it. */
  settings: { access: MediaAccess; wasAsked: boolean };
  /** Changing these is what another app would do to the library. */
  items: Map<string, SampleItem>;
}

export function createMediaLibrary(options: Options): StandInMediaLibrary {
  const settings: StandInMediaLibrary['settings'] = { access: 'granted', wasAsked: false };
  const given = options.items ?? sampleLibrary(options.now);
  const items = new Map(given.map((item) => [item.id, item]));

  function visible(): Map<string, SampleItem> {
    if (settings.access === 'granted') return items;
    return new Map(settings.access === 'limited' ? [...items].slice(-CHOSEN_COUNT) : []);
  }

  const find = (ids: string[]) => ids.flatMap((id) => visible().get(id) ?? []);
  const onPhone = (id: string) => find([id]).find((item) => !item.isCloudOnly && item.draw);

  return {
    settings,
    items,
    deletesPermanently: false,
    deleteLimit: DELETE_LIMIT,
    access: async () => (settings.wasAsked ? settings.access : 'notAsked'),
    async requestAccess() {
      settings.wasAsked = true;
      return settings.access;
    },
    list: async (offset, limit) =>
      [...visible().values()].slice(offset, offset + limit).map(toListed),
    describe: async (ids) =>
      find(ids).map(({ id, bytes, folder, isCloudOnly }) => ({ id, bytes, folder, isCloudOnly })),
    async greyThumbnail(id, sidePx) {
      const drawing = onPhone(id)?.draw?.();
      return drawing ? toGreyPixels(drawing, sidePx) : null;
    },
    digest: async (id) => onPhone(id)?.content ?? null,
    async previewUri(id) {
      const drawing = onPhone(id)?.draw?.();
      return drawing ? toSvgUri(drawing) : null;
    },
    existing: async (ids) => find(ids).map(toListed),
    async delete(ids) {
      if (ids.length > DELETE_LIMIT) throw new Error('Too many items in one request.');
      if (find(ids).length < ids.length) throw new Error('An item does not exist.');
      if (!(await options.confirmDelete(ids.length))) return 'cancelled';
      for (const id of ids) items.delete(id);
      return 'confirmed';
    },
  };
}

function toListed({
  bytes,
  folder,
  isCloudOnly,
  content,
  draw,
  ...listed
}: SampleItem): ListedItem {
  return listed;
}
