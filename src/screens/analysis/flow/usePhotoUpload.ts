import type { ImageRef } from 'expo-image-manipulator';
import { useEffect, useRef, useState } from 'react';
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
export function usePhotoUpload(onSuccess: (analysis: Analysis) => void) {
  const { photoFiles } = useAdapters();
  const mutation = useCreateAnalysis();
  const [photo, setPhoto] = useState<Photo>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => photo?.image.release(), [photo]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelUpload = () => {
    controllerRef.current?.abort();
    mutation.reset();
  };

  const replacePhoto = (nextPhoto: Photo | undefined) => {
    cancelUpload();
    setPhoto(nextPhoto);
  };

  const sendPhoto = () => {
    if (!photo) return;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    mutation.mutate(
      { getJpeg: () => encodeJpeg(photo.image, photoFiles), signal: controllerRef.current.signal },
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
