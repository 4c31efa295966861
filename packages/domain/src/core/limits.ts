/** Lengths count UTF-16 code units. firestore.rules repeats those of client-written documents. */
export const LIMITS = {
  displayNameLength: 40,
  handleMinLength: 3,
  handleMaxLength: 20,
  bioLength: 280,
  profileGenreCount: 5,
  profileSkillCount: 8,

  /** Project titles, and names of folders, versions, ideas and recordings. */
  titleLength: 100,
  minBpm: 20,
  maxBpm: 400,
  memberCount: 10,
  folderDepth: 3,
  deletedProjectRetentionDays: 30,

  lineLength: 300,
  lineCount: 600,
  sectionCount: 100,
  editsPerBatch: 100,

  /** Private notes and text ideas. */
  longTextLength: 20_000,
  /** Assistant messages, mood notes and proposal notes. */
  shortTextLength: 1_000,

  audioByteCount: 100 * 1024 * 1024,
  imageByteCount: 10 * 1024 * 1024,
  recordingSeconds: 600,

  translationLanguageCount: 3,
  /** `lineCount` such lines, at three bytes a character, fit one Firestore document. */
  translatedLineLength: 450,
} as const;

/** Requests that one user can make in any 60 minutes. */
export const HOURLY_RATE_LIMITS = {
  assistantReply: 30,
  translation: 30,
  invitation: 30,
  handleLookup: 60,
} as const;

export type RateLimitedAction = keyof typeof HOURLY_RATE_LIMITS;

export interface CountedRequest {
  /** Keeps requests of the same millisecond distinct. */
  id: string;
  time: number;
}

export interface RateLimitUsage {
  id: RateLimitedAction;
  /** The requests of the last hour, in order of arrival. */
  requests: CountedRequest[];
}
