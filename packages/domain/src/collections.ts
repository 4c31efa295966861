import type { AssistantMessage } from './assistant';
import type { CatalogEntry, Folder } from './catalog';
import type { RateLimitUsage } from './core';
import type { Idea } from './ideas';
import type { BlockedProfile, Invitation, InviteLink } from './invitations';
import type { Line, LineRevision, LyricReceipt, Section } from './lyrics';
import type { MediaAsset } from './media';
import type { Member } from './members';
import type { MoodItem } from './moodboard';
import type { Presence } from './presence';
import type { PrivateNote } from './notes';
import type { HandleReservation, Profile } from './profile';
import type { Project } from './project';
import type {
  AgreementLyrics,
  CreditDetailsSetting,
  SplitAgreement,
  SplitProposal,
} from './splits';
import type { Translation } from './translation';
import type { Version, VersionSnapshot } from './versions';

/** Every document repeats its id in a field, so that it stays addressable once cached. */
export interface StoredDocument {
  id: string;
}

export interface CollectionPath<Document extends StoredDocument> {
  path: string;
  /** Carries the document type for the compiler. Never set at runtime. */
  documentType?: Document;
}

function defineRootCollection<Document extends StoredDocument>(
  name: string
): CollectionPath<Document> {
  return { path: name };
}

function defineUserCollection<Document extends StoredDocument>(
  name: string
): (uid: string) => CollectionPath<Document> {
  return (uid) => ({ path: `users/${uid}/${name}` });
}

function defineProjectCollection<Document extends StoredDocument>(
  name: string
): (projectId: string) => CollectionPath<Document> {
  return (projectId) => ({ path: `projects/${projectId}/${name}` });
}

/** The path and document type of every Firestore collection. */
export const COLLECTIONS = {
  profiles: defineRootCollection<Profile>('profiles'),
  handles: defineRootCollection<HandleReservation>('handles'),
  projects: defineRootCollection<Project>('projects'),
  invitations: defineRootCollection<Invitation>('invitations'),
  inviteLinks: defineRootCollection<InviteLink>('inviteLinks'),

  members: defineProjectCollection<Member>('members'),
  presence: defineProjectCollection<Presence>('presence'),
  sections: defineProjectCollection<Section>('sections'),
  versions: defineProjectCollection<Version>('versions'),
  versionSnapshots: defineProjectCollection<VersionSnapshot>('versionSnapshots'),
  lines: defineProjectCollection<Line>('lines'),
  lineRevisions: defineProjectCollection<LineRevision>('lineRevisions'),
  lyricReceipts: defineProjectCollection<LyricReceipt>('lyricReceipts'),
  splitProposals: defineProjectCollection<SplitProposal>('splitProposals'),
  moodItems: defineProjectCollection<MoodItem>('moodItems'),
  sharedMediaAssets: defineProjectCollection<MediaAsset>('mediaAssets'),

  folders: defineUserCollection<Folder>('folders'),
  catalogEntries: defineUserCollection<CatalogEntry>('catalogEntries'),
  ideas: defineUserCollection<Idea>('ideas'),
  blockedProfiles: defineUserCollection<BlockedProfile>('blockedProfiles'),
  privateNotes: defineUserCollection<PrivateNote>('privateNotes'),
  privateMediaAssets: defineUserCollection<MediaAsset>('mediaAssets'),
  creditSettings: defineUserCollection<CreditDetailsSetting>('settings'),
  splitAgreements: defineUserCollection<SplitAgreement>('splitAgreements'),
  agreementLyrics: defineUserCollection<AgreementLyrics>('agreementLyrics'),
  assistantMessages: defineUserCollection<AssistantMessage>('assistantMessages'),
  translations: defineUserCollection<Translation>('translations'),
  rateLimits: defineUserCollection<RateLimitUsage>('rateLimits'),
};
