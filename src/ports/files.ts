/** A file that the user picked, or shared to the app. */
export interface IncomingFile {
  uri: string;
  name: string;
}

export interface ByteSource {
  /** The next bytes, at most `maxBytes` of them. Empty at the end. */
  read(maxBytes: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface OpenFile extends ByteSource {
  /** As the system states it, which can be missing or wrong. */
  sizeBytes: number | null;
}

export interface Files {
  open(uri: string): Promise<OpenFile>;
  /** Deletes the app's own copy of an incoming file. The user's original is never touched. */
  release(uri: string): Promise<void>;
  /** Deletes every copy, export, recording and preview that the app has left. */
  clearCache(): Promise<void>;
}

export interface FilePicker {
  /** Empty when the user cancels. */
  pick(): Promise<IncomingFile[]>;
}

export interface ShareInbox {
  /**
   * Reports what is shared to the app, starting with what launched it. The list is empty when the
   * system handed over no file. Returns a function that stops the reports.
   */
  onReceive(listener: (files: IncomingFile[]) => void): () => void;
}

export interface OutgoingText {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

/** Both calls also resolve when the user cancels, so the app never claims that a file was sent. */
export interface ShareSheet {
  shareText(file: OutgoingText): Promise<void>;
  sharePdf(page: { fileName: string; html: string }): Promise<void>;
}
