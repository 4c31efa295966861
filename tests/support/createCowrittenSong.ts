import type { SectionKind } from '@couplet/domain';

import { createLyrics, createProject, createUser } from './backend';

interface SongOptions {
  kind: SectionKind;
  lines: string[];
  author: 'ada' | 'ben';
}

/** A song that Ada owns and Ben co-writes. Without `lines`, it has no section. */
export async function createCowrittenSong({ kind, lines, author }: SongOptions) {
  const [ada, ben] = await Promise.all([
    createUser({ displayName: 'Ada Quill' }),
    createUser({ displayName: 'Ben Rook' }),
  ]);
  const { id } = await createProject(ada, { cowriters: [ben] });
  if (lines.length > 0) {
    await createLyrics(id, author === 'ada' ? ada : ben, [{ kind, lines }]);
  }
  return { ada, ben, id, path: `/project/${id}` };
}
