import { MAX_PHOTO_COUNT } from '@overlap/domain';
import type { ReactElement } from 'react';
import { useShowMenu } from '../../../ui/menu.tsx';
import { PermissionNotice } from '../../../ui/permission-notice.tsx';
import { listMoveActions } from '../chapters/move-actions.ts';
import { ReorderableGrid, type AnimatedScrollViewRef } from '../chapters/reorderable-grid.tsx';
import { EmptyTile, PhotoTile, UploadTile } from './photo-tiles.tsx';
import { useDeletePhoto } from './use-delete-photo.ts';
import type { OwnPhoto } from './use-own-photos.ts';
import { usePhotoPicker } from './use-photo-picker.ts';
import type { PhotoUpload, PhotoUploader } from './use-photo-uploader.ts';
import { useReorderPhotos } from './use-reorder-photos.ts';

// Long enough that a swipe that starts on a photo still scrolls the screen.
const DRAG_DELAY_MS = 200;
const MOVE_LABELS = { first: 'Make main photo', previous: 'Move earlier', next: 'Move later' };

/** A tile with neither `photo` nor `upload` is empty. */
interface Tile {
  key: string;
  photo?: OwnPhoto;
  upload?: PhotoUpload;
}

function listTiles(photos: OwnPhoto[], uploads: PhotoUpload[]): Tile[] {
  const tiles: Tile[] = [
    ...photos.map((photo) => ({ key: photo.id, photo })),
    ...uploads.map((upload) => ({ key: upload.idempotencyKey, upload })),
  ];
  while (tiles.length < MAX_PHOTO_COUNT) {
    tiles.push({ key: `empty-${tiles.length}` });
  }
  return tiles;
}

interface PhotoGridProps {
  photos: OwnPhoto[];
  uploader: PhotoUploader;
  scrollViewRef: AnimatedScrollViewRef;
}

export function PhotoGrid({ photos, uploader, scrollViewRef }: PhotoGridProps): ReactElement {
  const showMenu = useShowMenu();
  const reorderPhotos = useReorderPhotos();
  const deletePhoto = useDeletePhoto(photos);
  const emptyTileCount = MAX_PHOTO_COUNT - photos.length - uploader.uploads.length;
  const picker = usePhotoPicker(emptyTileCount, uploader.startUploads);

  const showOptions = (photo: OwnPhoto): void =>
    showMenu({
      items: [
        ...listMoveActions(photos, photo, MOVE_LABELS, reorderPhotos.mutate),
        { label: 'Delete photo', isDestructive: true, onPress: () => deletePhoto.mutate(photo.id) },
      ],
    });

  const renderTile = ({ photo, upload }: Tile, tileNumber: number): ReactElement => {
    if (photo) {
      return (
        <PhotoTile photo={photo} tileNumber={tileNumber} onShowOptions={() => showOptions(photo)} />
      );
    }
    if (upload) {
      return <UploadTile upload={upload} uploader={uploader} tileNumber={tileNumber} />;
    }
    return (
      <EmptyTile
        tileNumber={tileNumber}
        isLoading={picker.isPicking}
        onPress={picker.showSourceMenu}
      />
    );
  };

  return (
    <>
      {picker.isCameraDenied && (
        <PermissionNotice message="To take photos here, allow camera access." />
      )}
      <ReorderableGrid
        items={listTiles(photos, uploader.uploads)}
        columnCount={3}
        dragDelayMs={DRAG_DELAY_MS}
        scrollViewRef={scrollViewRef}
        renderItem={({ item, index }) => renderTile(item, index + 1)}
        onReorder={(tiles) => reorderPhotos.mutate(tiles.flatMap((tile) => tile.photo ?? []))}
      />
    </>
  );
}
