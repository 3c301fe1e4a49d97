export { registerPhotoRoutes } from './routes.ts';
export { deleteFileJob, photoJobHandlers } from './jobs.ts';
export {
  buildPhoto,
  getPhotoFileKey,
  getUserDirectoryKey,
  photoSchema,
  type Photo,
} from './photo-files.ts';
