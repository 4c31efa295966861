export { FormerSongNotesScreen } from './components/FormerSongNotesScreen';
export { NotesDrawer } from './components/NotesDrawer';
export { appendToPrivateNote, savePrivateNoteMutation } from './services/privateNotes';
