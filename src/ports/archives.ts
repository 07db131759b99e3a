import type { ByteSource } from './files';

export type ArchiveProblem =
  | 'damaged'
  | 'diskFull'
  | 'encrypted'
  | 'unsafePath'
  | 'unrelated'
  | 'tooLargePacked'
  | 'tooLargeUnpacked'
  | 'memberTooLarge';

/** Stops a read from the middle of a stream. It carries no path, since a path can name a person. */
export class ArchiveError extends Error {
  readonly problem: ArchiveProblem;

  constructor(problem: ArchiveProblem) {
    super(`The archive was not read: ${problem}`);
    this.problem = problem;
  }
}

/** The inflated bytes of a gzip file. A read throws `damaged` where the stream breaks off. */
export interface OpenGzip extends ByteSource {
  packedBytesRead(): number;
}

export interface ZipMember {
  path: string;
  /** Unpacked, as the zip's own directory states it. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface OpenZip {
  members: ZipMember[];
  /** Unpacks one or more members into the cache. Throws `damaged` or `diskFull`. */
  unpack(members: ZipMember[], signal: AbortSignal): Promise<void>;
  /** Where `Files` finds a member once it is unpacked. */
  uriOf(member: ZipMember): string;
  /** Deletes all that was copied or unpacked. */
  close(): Promise<void>;
}

export interface Archives {
  openGzip(uri: string): Promise<OpenGzip>;
  /** Throws an `ArchiveError` if the members cannot be listed, and then leaves nothing behind. */
  openZip(uri: string): Promise<OpenZip>;
}
