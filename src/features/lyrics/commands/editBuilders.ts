import {
  NO_BASE_REV,
  type Line,
  type LineEdit,
  type LinePlacement,
  type Positioned,
  type SectionEdit,
  type SectionKind,
} from '@couplet/domain';

/** `line.rev` must be the rev of the text that the writer saw. */
export function buildTextEdit(line: Pick<Line, 'id' | 'rev'>, text: string): LineEdit {
  return {
    type: 'line',
    id: line.id,
    content: { text, isDeleted: false, baseRev: line.rev },
  };
}

export function buildDeleteEdit({
  id,
  text,
  rev,
}: Pick<Line, 'id' | 'text' | 'rev'>): LineEdit {
  return { type: 'line', id, content: { text, isDeleted: true, baseRev: rev } };
}

export function buildRestoreEdit(line: Line): LineEdit {
  const { sectionId, position } = line;
  return { ...buildTextEdit(line, line.text), placement: { sectionId, position } };
}

export interface NewLine extends LinePlacement {
  id: string;
  text: string;
  sourceLineId?: string;
}

/** Leaves out an undefined `sourceLineId`, which a callable would send as `null`. */
export function buildInsertEdit({ sourceLineId, ...line }: NewLine): LineEdit {
  const { id, text, sectionId, position } = line;
  return {
    ...buildTextEdit({ id, rev: NO_BASE_REV }, text),
    placement: { sectionId, position },
    ...(sourceLineId ? { sourceLineId } : {}),
  };
}

export function buildSectionInsertEdit({
  id,
  kind,
  position,
}: Positioned & { kind: SectionKind }): SectionEdit {
  return { type: 'section', id, kind, position, isDeleted: false };
}

export function buildSectionRestoreEdit(id: string): SectionEdit {
  return { type: 'section', id, isDeleted: false };
}

export function buildSectionDeleteEdit(id: string): SectionEdit {
  return { type: 'section', id, isDeleted: true };
}
