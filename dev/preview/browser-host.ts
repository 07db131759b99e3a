import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqlite } from '@/platform/sqlite';
import type { Host } from '../stand-ins';
import { PHONES } from '../stand-ins/phones';
import { createFastClock } from './fast-clock';
import { pickFiles } from './Picker';
import { ask, tell } from './system-dialog';

const system = new URLSearchParams(location.search).get('phone') === 'android' ? 'android' : 'ios';
// Each make-believe phone has data of its own.
const databaseName = `${system}.db`;
const storageKey = (key: string) => `${system}:${key}`;

let connection: Awaited<ReturnType<typeof openSqlite>> | null = null;

function download(fileName: string, type: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

export const browserHost: Host = {
  phone: { ...PHONES[system], locale: Intl.DateTimeFormat().resolvedOptions().locale },
  clock: createFastClock(),
  databaseFile: {
    open: async () => (connection ??= await openSqlite(databaseName)),
    share: () => tell('On a phone, the share sheet offers the database file.'),
    async setAside() {
      await connection?.close();
      connection = null;
      await deleteDatabaseAsync(databaseName);
    },
    deleteSetAside: async () => {},
  },
  keyValue: {
    get: (key) => localStorage.getItem(storageKey(key)),
    set: (key, value) => localStorage.setItem(storageKey(key), value),
    remove: (key) => localStorage.removeItem(storageKey(key)),
    clear() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(storageKey('')));
      for (const key of keys) localStorage.removeItem(key);
    },
  },
  shareSheet: {
    shareText: async ({ fileName, mimeType, text }) => download(fileName, mimeType, text),
    // A browser cannot print to a file unasked, so the page itself is saved.
    sharePdf: async ({ fileName, html }) => download(`${fileName}.html`, 'text/html', html),
  },
  pickFiles,
  confirmDelete: (count) => ask(`Allow Cellgauge to delete these items (${count})?`),
  openSettings: () => tell('On a phone, this opens Cellgauge’s page in the system settings.'),
};
