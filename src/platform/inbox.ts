import { Directory, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { IncomingFile, ShareInbox } from '@/ports/files';

type Listener = (files: IncomingFile[]) => void;

// Android announces a share with this link. iOS opens the app with the URI of a copy.
const ANDROID_SHARE = /^\w+:\/\/expo-sharing/;

// The system goes on reporting the link that launched the app.
let isLaunchUrlRead = false;

export const inbox: ShareInbox = {
  onReceive(listener) {
    void deliverWaiting(listener);
    const subscription = Linking.addEventListener('url', ({ url }) => deliver(url, listener));
    return () => subscription.remove();
  },
};

function deliver(url: string, listener: Listener): void {
  if (url.startsWith('file:')) listener([named(url)]);
  else if (ANDROID_SHARE.test(url)) listener(takeAndroidShare());
}

/** When Android has rebuilt the app's activity, a share can be waiting that no link announces. */
async function deliverWaiting(listener: Listener): Promise<void> {
  const url = isLaunchUrlRead ? null : await readLaunchUrl();
  const waiting = Platform.OS === 'android' ? takeAndroidShare() : [];
  if (waiting.length > 0) listener(waiting);
  else if (url) deliver(url, listener);
}

/** iOS copies a shared file to Documents/Inbox, and a picked one to tmp/<bundle id>-Inbox. */
function iosCopies() {
  const parents = [Paths.document, new Directory(Paths.document.parentDirectory, 'tmp')];
  return parents
    .flatMap((parent) => (parent.exists ? parent.list() : []))
    .flatMap((entry) =>
      entry instanceof Directory && entry.name.endsWith('Inbox') ? entry.list() : [],
    );
}

/** Also deletes the copies that an earlier run left when it was force-quit. */
async function readLaunchUrl() {
  isLaunchUrlRead = true;
  const copies = Platform.OS === 'ios' ? iosCopies() : [];
  const url = await Linking.getInitialURL();
  if (!url) await Promise.allSettled(copies.map(async (copy) => copy.delete()));
  return url;
}

/** Only the raw payloads are read: resolving them would fetch a shared link. */
function takeAndroidShare(): IncomingFile[] {
  const values = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();
  return values.filter((value) => value.startsWith('content:')).map(named);
}

/** Many Android URIs end in a mere number. */
function named(uri: string): IncomingFile {
  const tail = decodeURIComponent(uri).split('/').at(-1);
  return { uri, name: tail?.includes('.') ? tail : 'Shared file' };
}
