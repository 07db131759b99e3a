export interface StorageSnapshot {
  id: string;
  /** `YYYY-MM-DD` where the phone is. */
  date: string;
  totalBytes: number;
  freeBytes: number;
  /** As of the last scan. Null until a scan has measured the whole library. */
  photosBytes: number | null;
  videosBytes: number | null;
}

/** What is in use and is neither photo nor video. Null unless both are known, and still fit. */
export function otherBytes(snapshot: StorageSnapshot): number | null {
  const { totalBytes, freeBytes, photosBytes, videosBytes } = snapshot;
  if (photosBytes === null || videosBytes === null) return null;
  const rest = totalBytes - freeBytes - photosBytes - videosBytes;
  return rest >= 0 ? rest : null;
}
