export { TagEditor } from '@/components/forms/TagEditor';
export { FinderPreview } from '@/components/tags/FinderPreview';
export { ModeSheet } from '@/components/tags/ModeSheet';
