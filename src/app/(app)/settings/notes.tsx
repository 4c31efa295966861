export { FormerSongNotesScreen as default } from '@/features/notes';
