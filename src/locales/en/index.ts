import assistant from './assistant.json';
import auth from './auth.json';
import catalog from './catalog.json';
import common from './common.json';
import composition from './composition.json';
import errors from './errors.json';
import ideas from './ideas.json';
import inbox from './inbox.json';
import invitations from './invitations.json';
import lineHistory from './lineHistory.json';
import media from './media.json';
import members from './members.json';
import moodboard from './moodboard.json';
import music from './music.json';
import navigation from './navigation.json';
import notes from './notes.json';
import profile from './profile.json';
import project from './project.json';
import rhymes from './rhymes.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';
import splits from './splits.json';
import sync from './sync.json';
import translation from './translation.json';
import ui from './ui.json';
import versions from './versions.json';

export const ENGLISH_RESOURCES = {
  assistant,
  auth,
  catalog,
  common,
  composition,
  errors,
  ideas,
  inbox,
  invitations,
  lineHistory,
  media,
  members,
  moodboard,
  music,
  navigation,
  notes,
  profile,
  project,
  rhymes,
  search,
  settings,
  sharing,
  splits,
  sync,
  translation,
  ui,
  versions,
};
