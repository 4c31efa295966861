export { CaptureScreen as default } from '@/features/ideas';
