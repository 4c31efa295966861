import type { ProfileFields } from '@couplet/domain';

/** The sample profiles. The first is the main test login. */
export const WRITER_PROFILES = {
  tess: {
    displayName: 'Tess Marlowe',
    handle: 'tessmarlowe',
    role: 'songwriter',
    genres: ['pop', 'indie', 'folk'],
    skills: ['topline', 'lyrics', 'guitar'],
    bio: 'Toplines and small-town stories. Most of my choruses start as voice memos on the bus.',
    searchable: true,
  },
  idris: {
    displayName: 'Idris Okafor',
    handle: 'idrisbeats',
    role: 'producer',
    genres: ['rnb', 'afrobeats', 'hiphop'],
    skills: ['beats', 'mixing', 'keys', 'soundDesign'],
    bio: 'Warm drums and dusty keys from a spare room in Peckham. Send me the rough version.',
    searchable: true,
  },
  lucia: {
    displayName: 'Lucía Ferrán',
    handle: 'luciaferran',
    role: 'both',
    genres: ['latin', 'pop', 'dance'],
    skills: ['topline', 'vocals', 'melody', 'vocalProduction'],
    bio: 'I write in Spanish and English and stack my own harmonies.',
    searchable: true,
  },
  wren: {
    displayName: 'Wren Calloway',
    handle: 'wrencalloway',
    role: 'songwriter',
    genres: ['country', 'folk'],
    skills: ['lyrics', 'guitar', 'vocals'],
    bio: 'Second verses are my favourite job. Free on weekday mornings.',
    searchable: true,
  },
  haneul: {
    displayName: 'Haneul Seo',
    handle: 'haneul',
    role: 'both',
    genres: ['kpop', 'pop', 'electronic'],
    skills: ['topline', 'arranging', 'beats'],
    bio: 'Big pre-choruses and key changes. Seoul hours, fast replies.',
    searchable: true,
  },
  soren: {
    displayName: 'Søren Lykke',
    handle: 'sorenlykke',
    role: 'producer',
    genres: ['electronic', 'dance', 'indie'],
    skills: ['soundDesign', 'mixing', 'mastering'],
    bio: 'Modular synths and field recordings. Looking for singers who like space.',
    searchable: true,
  },
  amara: {
    displayName: 'Amara Whitfield',
    handle: 'amarasings',
    role: 'songwriter',
    genres: ['soul', 'gospel', 'jazz'],
    skills: ['vocals', 'melody', 'keys', 'arranging'],
    bio: 'Choir director by day. I will find the chord that you are missing.',
    searchable: true,
  },
  dov: {
    displayName: 'Dov Brandt',
    handle: 'dovbrandt',
    role: 'both',
    genres: ['rock', 'indie'],
    skills: ['drums', 'bass', 'lyrics'],
    bio: 'Session drummer who writes on the side. By invitation only.',
    searchable: false,
  },
} satisfies Record<string, ProfileFields>;

export type WriterName = keyof typeof WRITER_PROFILES;

export function getTestEmail(writerName: string): string {
  return `${writerName}@example.com`;
}
