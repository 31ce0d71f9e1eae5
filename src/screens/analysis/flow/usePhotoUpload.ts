import type { ImageRef } from 'expo-image-manipulator';
import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '@/adapters/adapters';
import { type Analysis, useCreateAnalysis } from '@/api/analysis';
import { hasErrorCode } from '@/api/errors';
import { encodeJpeg } from '../photo/images';
import { getRetakeReason } from './retakeHints';

export interface Photo {
  image: ImageRef;
  source: 'camera' | 'gallery';
}

/** Holds one photo in memory, until it is replaced, rejected or the screen closes, and sends it. */
export function usePhotoUpload(
  refinesAnalysisId: string | undefined,
  onSuccess: (analysis: Analysis) => void,
) {
  const { photoFiles } = useAdapters();
  const mutation = useCreateAnalysis();
  const [photo, setPhoto] = useState<Photo>();
  const { cancel: cancelUpload } = mutation;

  useEffect(() => () => photo?.image.release(), [photo]);
  useEffect(() => cancelUpload, [cancelUpload]);

  const replacePhoto = (nextPhoto: Photo | undefined) => {
    mutation.reset();
    setPhoto(nextPhoto);
  };

  // One function per photo, so that `useWrite` recognises a second attempt with the same photo.
  const getJpeg = useMemo(
    () => photo && (() => encodeJpeg(photo.image, photoFiles)),
    [photo, photoFiles],
  );

  const sendPhoto = () => {
    if (!getJpeg) return;
    const isRefinementClosed = hasErrorCode(mutation.error, 'refinement_closed');
    mutation.mutate(
      {
        getJpeg,
        photoSource: photo?.source,
        refinesAnalysisId: isRefinementClosed ? undefined : refinesAnalysisId,
      },
      {
        onSuccess,
        onError: (error) => {
          if (getRetakeReason(error)) setPhoto(undefined);
          if (hasErrorCode(error, 'consent_required')) replacePhoto(undefined);
        },
      },
    );
  };

  const isSending = mutation.isPending || mutation.isSuccess;
  return { photo, isSending, error: mutation.error, sendPhoto, cancelUpload, replacePhoto };
}
