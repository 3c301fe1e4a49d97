import { photosChapterSchema } from '@overlap/domain';
import { useFormik } from 'formik';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../../ui/button.tsx';
import { ErrorText } from '../../../ui/field.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import {
  ChapterIntroduction,
  ChapterLoader,
  type ChapterProps,
} from '../chapters/chapter-screen.tsx';
import type { AnimatedScrollViewRef } from '../chapters/reorderable-grid.tsx';
import { useSaveChapter } from '../chapters/use-save-chapter.ts';
import { PhotoGrid } from './photo-grid.tsx';
import { useOwnPhotos, type OwnPhoto } from './use-own-photos.ts';
import { usePhotoUploader } from './use-photo-uploader.ts';

function LoadedPhotosForm(props: ChapterProps & { photos: OwnPhoto[] }): ReactElement {
  const { chapter, header, photos } = props;
  const scrollViewRef: AnimatedScrollViewRef = useAnimatedRef();
  const uploader = usePhotoUploader();
  const saveChapter = useSaveChapter(chapter);
  const form = useFormik({
    initialValues: { photoIds: photos.map((photo) => photo.id) },
    enableReinitialize: true,
    validate: (values) => validateForm(photosChapterSchema, values),
    onSubmit: (values) => saveChapter.mutate(values, { onSuccess: props.onSaved }),
  });

  const footer = (
    <>
      <ErrorText message={form.getFieldMeta('photoIds').error} />
      <Button
        label={props.isEditing ? 'Done' : 'Next'}
        isDisabled={uploader.uploads.some((upload) => upload.state !== 'failed')}
        isLoading={saveChapter.isPending}
        onPress={() => void form.submitForm()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollViewRef={scrollViewRef}>
      <ChapterIntroduction chapter={chapter} />
      <PhotoGrid photos={photos} uploader={uploader} scrollViewRef={scrollViewRef} />
      <Notice
        icon={ShieldCheck}
        message="We review each photo before others see it, and remove its location data."
      />
    </Screen>
  );
}

/** This chapter has no draft: each upload, move and deletion is saved at once. */
export function PhotosForm(props: ChapterProps): ReactElement {
  return (
    <ChapterLoader query={useOwnPhotos()} header={props.header}>
      {(photos) => <LoadedPhotosForm {...props} photos={photos} />}
    </ChapterLoader>
  );
}
