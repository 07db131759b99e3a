import { Directory, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import type { IncomingFile, ShareInbox } from '@/ports/files';

// Android announces a share with this link. iOS opens the app with the URI of a copy.
const ANDROID_SHARE = /^\w+:\/\/expo-sharing/;

// The system goes on reporting the link that launched the app.
let isLaunchHandled = false;

export const inbox: ShareInbox = {
  onReceive(listener) {
    function handle(url: string | null | undefined) {
      if (url?.startsWith('file:')) listener([named(url)]);
      else if (url && ANDROID_SHARE.test(url)) listener(takeAndroidShare());
    }

    if (!isLaunchHandled) void launchUrl().then(handle);
    isLaunchHandled = true;
    const subscription = Linking.addEventListener('url', ({ url }) => handle(url));
    return () => subscription.remove();
  },
};

/** Also deletes the copies that an earlier run left in the iOS inbox when it was force-quit. */
async function launchUrl() {
  const folder = new Directory(Paths.document, 'Inbox');
  const copies = folder.exists ? folder.list() : [];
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

function named(uri: string): IncomingFile {
  return { uri, name: decodeURIComponent(uri).split('/').at(-1) || 'Shared file' };
}
