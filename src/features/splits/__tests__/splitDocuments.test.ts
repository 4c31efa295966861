import {
  buildProject,
  EMPTY_CREDIT_DETAILS,
  type AgreementWriter,
  type LyricSection,
  type Project,
} from '@couplet/domain';

import {
  buildAgreementRecord,
  buildSplitSheet,
  type AgreementContent,
} from '../services/splitDocuments';

const AGREED_AT = Date.UTC(2027, 0, 10, 23, 41, 7);
const EXPORTED_AT = Date.UTC(2027, 1, 2);

const PROJECT: Project = {
  ...buildProject({
    projectId: 'project',
    title: 'Kitchen Radio',
    owner: { id: 'owner', displayName: 'Odile Warren' },
    createdAt: 0,
  }),
  participants: {
    owner: { displayName: 'Odile Warren', colorIndex: 0 },
    former: { displayName: 'Omar Webb', colorIndex: 1 },
  },
};

function buildSections(text: string, authorId = 'owner'): LyricSection[] {
  const line = {
    id: 'line',
    text,
    authorId,
    lastEditorId: authorId,
    contributorIds: [authorId],
  };
  return [{ id: 'verse', kind: 'verse', lines: [line] }];
}

function buildContent(writerFields: Partial<AgreementWriter> = {}): AgreementContent {
  const writer: AgreementWriter = {
    id: 'owner',
    displayName: 'Odile Warren',
    colorIndex: 0,
    memberRole: 'owner',
    profileRole: 'producer',
    creditDetails: EMPTY_CREDIT_DETAILS,
    basisPoints: 10_000,
    approvedAt: AGREED_AT,
    ...writerFields,
  };
  return {
    agreement: {
      ...PROJECT,
      id: 'agreement',
      projectId: PROJECT.id,
      writers: [writer],
      agreedAt: AGREED_AT,
    },
    agreedLyrics: {
      id: 'agreement',
      participants: PROJECT.participants,
      sections: buildSections('Kettle on'),
    },
  };
}

function renderSheet({
  content = buildContent(),
  project = PROJECT,
  sections = buildSections('Kettle on'),
  creditDetails = content.agreement.writers[0].creditDetails,
} = {}): string {
  return buildSplitSheet(
    content,
    { project, sections, creditDetails: { owner: creditDetails } },
    EXPORTED_AT
  ).body.markup;
}

describe('buildSplitSheet', () => {
  test('prints the approval time with its time zone', () => {
    expect(renderSheet()).toMatch(/2027-01-10.*23:41:07 UTC/s);
  });

  test('prints the legal name beside the display name', () => {
    const content = buildContent({
      creditDetails: { ...EMPTY_CREDIT_DETAILS, legalName: 'Odile M. Warrender' },
    });

    expect(renderSheet({ content })).toMatch(
      /Odile M\. Warrender.*Writes as.*Odile Warren/s
    );
  });

  test('prints credit details that were added after approval, with a notice', () => {
    const creditDetails = { ...EMPTY_CREDIT_DETAILS, publisher: 'Tin Roof Songs' };

    expect(renderSheet({ creditDetails })).toMatch(
      /Tin Roof Songs.*Credit details were updated/s
    );
  });

  test('has no notice while the credit details are as approved', () => {
    expect(renderSheet()).not.toContain('Credit details were updated');
  });

  test('has no notice while the lyrics are as approved', () => {
    expect(renderSheet()).not.toContain('The lyrics have changed');
  });

  test('prints the current lyrics after a notice that they changed', () => {
    expect(renderSheet({ sections: buildSections('Kettle off') })).toMatch(
      /The lyrics have changed.*Kettle off/s
    );
  });

  test('names the agreed title of a renamed song', () => {
    expect(renderSheet({ project: { ...PROJECT, title: 'Static' } })).toMatch(
      /agreed under the title.*Kitchen Radio/s
    );
  });

  test('marks a line author who has no share', () => {
    expect(renderSheet({ sections: buildSections('Kettle on', 'former') })).toContain(
      'Omar Webb (no share)'
    );
  });

  test('credits a deleted account as a former member', () => {
    expect(renderSheet({ sections: buildSections('Kettle on', 'deleted') })).toContain(
      'Former member (no share)'
    );
  });

  test('numbers equal initials', () => {
    const sections = [
      ...buildSections('Kettle on'),
      ...buildSections('Radio low', 'former'),
    ];

    expect(renderSheet({ sections })).toMatch(/>OW2<.*Omar Webb/s);
  });

  test('escapes names, credit details and lyrics', () => {
    const markup = '<script>alert(1)</script>';
    const content = buildContent({
      displayName: markup,
      creditDetails: {
        legalName: `${markup}!`,
        proName: markup,
        ipiNumber: '',
        publisher: markup,
      },
    });

    expect(renderSheet({ content, sections: buildSections(markup) })).not.toContain(
      '<script>'
    );
  });
});

describe('buildAgreementRecord', () => {
  test('is dated and never called a split sheet', () => {
    const record = buildAgreementRecord(buildContent(), EXPORTED_AT);

    expect(record.kind).toBe('Agreement record 2027-01-10');
    expect(JSON.stringify(record)).not.toMatch(/split sheet/i);
  });

  test('prints the lyrics as they were approved', () => {
    expect(buildAgreementRecord(buildContent(), EXPORTED_AT).body.markup).toContain(
      'Kettle on'
    );
  });
});
