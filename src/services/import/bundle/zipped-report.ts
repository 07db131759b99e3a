import {
  opensLikeReport,
  takeSideExcerpt,
  type SideExcerpts,
} from '@/domain/import/bug-report/excerpts';
import type { Findings } from '@/domain/import/findings';
import { textBlocks } from '@/domain/import/text-blocks';
import type { OpenZip } from '@/ports/archives';
import { fileChunks, firstChunk, metered, type Job, type SizedFile } from './job';
import { LARGEST_MEMBER_BYTES } from './limits';
import { readReportText } from './read-report-text';
import { membersLike, unpackOne } from './zip-members';

const POINTER_NAME = 'main_entry.txt';
const POINTER = /(^|\/)main_entry\.txt$/;
const TEXT_NAMED_AS_REPORT = /(^|\/)(bugreport|dumpstate)[^/]*\.(txt|log)$/i;
const ANY_TEXT = /\.(txt|log)$/i;
const SIDE_MEMBERS: Record<keyof SideExcerpts, RegExp> = {
  oldHealthHal: /(^|\/)lshal-debug\/android\.hardware\.health[^/]*$/,
  board: /(^|\/)dumpstate_board\.txt$/,
};

// A member has to be unpacked to be looked at, and a report is among the largest of its zip.
const MOST_MEMBERS_TRIED = 12;

/** Reads the bug report that the zip names, or that has its usual name. Null if there is none. */
export async function readNamedReport(job: Job, zip: OpenZip): Promise<Findings | null> {
  const text = (await pointedText(job, zip)) ?? (await findText(job, zip, TEXT_NAMED_AS_REPORT));
  return text && readWithSideMembers(job, zip, text);
}

/** Looks into the largest texts for a bug report under another name. Null if there is none. */
export async function readRenamedReport(job: Job, zip: OpenZip): Promise<Findings | null> {
  const text = await findText(job, zip, ANY_TEXT);
  return text && readWithSideMembers(job, zip, text);
}

async function pointedText(job: Job, zip: OpenZip): Promise<SizedFile | null> {
  const [pointer] = membersLike(zip, POINTER);
  if (!pointer) return null;
  const { uri } = await unpackOne(job, zip, pointer);
  const name = new TextDecoder().decode(await firstChunk(job, uri)).trim();
  const folder = pointer.path.slice(0, -POINTER_NAME.length);
  const main = zip.members.find((member) => member.path === folder + name);
  return main && name !== '' ? unpackOne(job, zip, main) : null;
}

async function findText(job: Job, zip: OpenZip, pattern: RegExp): Promise<SizedFile | null> {
  for (const member of membersLike(zip, pattern).slice(0, MOST_MEMBERS_TRIED)) {
    const file = await unpackOne(job, zip, member);
    if (opensLikeReport(await firstChunk(job, file.uri))) return file;
  }
  return null;
}

async function readWithSideMembers(job: Job, zip: OpenZip, text: SizedFile): Promise<Findings> {
  return readReportText(job, text, {
    oldHealthHal: await sideExcerpt(job, zip, 'oldHealthHal'),
    board: await sideExcerpt(job, zip, 'board'),
  });
}

async function sideExcerpt(job: Job, zip: OpenZip, kind: keyof SideExcerpts): Promise<string> {
  let excerpt = '';
  for (const member of membersLike(zip, SIDE_MEMBERS[kind]).slice(0, MOST_MEMBERS_TRIED)) {
    const { uri } = await unpackOne(job, zip, member);
    const chunks = metered(job, fileChunks(job, uri), LARGEST_MEMBER_BYTES);
    excerpt += await takeSideExcerpt(kind, textBlocks(chunks));
  }
  return excerpt;
}
