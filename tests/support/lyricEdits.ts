import {
  applyLyricEditsCallable,
  COLLECTIONS,
  type LineContent,
  type LyricEdit,
  type Profile,
  type SectionKind,
} from '@couplet/domain';

import { callAs, createUniqueId, listStoredDocuments } from './backend';

async function applyEditsAs(
  writer: Profile,
  projectId: string,
  edits: LyricEdit[]
): Promise<void> {
  await callAs(writer, applyLyricEditsCallable, {
    projectId,
    deviceId: createUniqueId(),
    batchId: createUniqueId(),
    groups: edits.map((edit) => [edit]),
  });
}

function buildLineEdit(id: string, content: LineContent): LyricEdit {
  return { type: 'line', id, content };
}

/** Deletes every section of `kind` with its lines, as a co-writer's phone would. */
export async function deleteSectionAs(
  writer: Profile,
  projectId: string,
  kind: SectionKind
): Promise<void> {
  const sections = await listStoredDocuments(COLLECTIONS.sections(projectId));
  const sectionIds = sections
    .filter((section) => section.kind === kind)
    .map(({ id }) => id);
  const lines = await listStoredDocuments(COLLECTIONS.lines(projectId));
  await applyEditsAs(writer, projectId, [
    ...lines
      .filter((line) => sectionIds.includes(line.sectionId))
      .map(({ id, text, rev }) =>
        buildLineEdit(id, { text, isDeleted: true, baseRev: rev })
      ),
    ...sectionIds.map((id): LyricEdit => ({ type: 'section', id, isDeleted: true })),
  ]);
}

export async function replaceLineAs(
  writer: Profile,
  projectId: string,
  { previousText, text }: { previousText: string; text: string }
): Promise<void> {
  const lines = await listStoredDocuments(COLLECTIONS.lines(projectId));
  await applyEditsAs(
    writer,
    projectId,
    lines
      .filter((line) => line.text === previousText)
      .map(({ id, rev }) => buildLineEdit(id, { text, isDeleted: false, baseRev: rev }))
  );
}
