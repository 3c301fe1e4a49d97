export { registerPhotoRoutes } from './routes.ts';
export { deleteFileJob, photoJobHandlers } from './jobs.ts';
export { buildPhoto, getPhotoFileKey, getUserDirectoryKey, photoSchema } from './photo-files.ts';
export { acceptImageUploads, IMAGE_MEDIA_TYPES, imageBodySchema } from './image-uploads.ts';
export { normalizeImage } from './normalize-image.ts';
export { approvePhoto, rejectPhoto } from './review-service.ts';
export { reorderPhotos } from './service.ts';
