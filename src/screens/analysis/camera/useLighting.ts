import { useEffect, useState } from 'react';
import { useAdapters } from '@/adapters/adapters';
import type { FrameReader } from './frameReader';
import type { Lighting } from './lighting';
import { measureLighting } from './measureLighting';

/** Lets the automatic exposure settle. */
const FIRST_SAMPLE_DELAY_MS = 600;
const SAMPLE_INTERVAL_MS = 2000;

/** Samples the camera while `readFrame` is defined. expo-camera has no frame processor. */
export function useLighting(readFrame: FrameReader | undefined): Lighting {
  const { photoFiles } = useAdapters();
  const [lighting, setLighting] = useState<Lighting>('unknown');

  useEffect(() => {
    if (!readFrame) return;
    let isActive = true;
    const sampleLighting = async () => {
      const result = await readFrame((frame) => measureLighting(frame, photoFiles)).catch(
        () => 'unknown' as const,
      );
      if (!isActive) return;
      setLighting(result);
      timer = setTimeout(sampleLighting, SAMPLE_INTERVAL_MS);
    };
    let timer = setTimeout(sampleLighting, FIRST_SAMPLE_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [readFrame, photoFiles]);

  return lighting;
}
