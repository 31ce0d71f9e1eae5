import { jest } from '@jest/globals';
import { createPermissionHook, type PermissionResponse } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { type Ref, useEffect, useImperativeHandle, useState } from 'react';

/** The device state behind the fakes of expo-camera, expo-image-picker and expo-image-manipulator. */
export const fakeDevice = createFakeDevice();

export function createFakeDevice() {
  return {
    cacheFiles: new Map<string, Uint8Array>(),
    /** Images that were decoded and not yet released. */
    liveImages: new Set<object>(),
    savedSizes: [] as Size[],
    permission: 'granted',
    /** The status that the permission prompt sets. */
    promptResult: 'granted',
    openCamera: undefined as CameraViewProps | undefined,
    canDecode: true,
  };
}

interface Size {
  width: number;
  height: number;
}

const ORIGINAL_SIZE = { width: 3024, height: 4032 };

function writeCacheFile(directoryName: string): string {
  const uri = `file:///cache/${directoryName}/${fakeDevice.cacheFiles.size}.jpg`;
  fakeDevice.cacheFiles.set(uri, Uint8Array.of(0xff, 0xd8, 0xff));
  return uri;
}

function createImage(size: Size) {
  const image = {
    ...size,
    release: () => fakeDevice.liveImages.delete(image),
    async saveAsync() {
      fakeDevice.savedSizes.push(size);
      return { uri: writeCacheFile('ImageManipulator') };
    },
  };
  fakeDevice.liveImages.add(image);
  return image;
}

export const fakeImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = ORIGINAL_SIZE;
      return {
        resize: (nextSize: Size) => (size = nextSize),
        release: jest.fn(),
        async renderAsync() {
          if (!fakeDevice.canDecode) throw new Error('Could not load the image.');
          return createImage(size);
        },
      };
    },
  },
};

export const fakeImagePicker = {
  launchImageLibraryAsync: async () => ({ assets: [{ uri: writeCacheFile('ImagePicker') }] }),
};

function CameraView({ ref, ...props }: CameraViewProps & { ref: Ref<object> }) {
  const [initialProps] = useState(props);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ORIGINAL_SIZE }), []);
  useEffect(() => {
    fakeDevice.openCamera = initialProps;
    initialProps.onCameraReady?.();
    return () => void (fakeDevice.openCamera = undefined);
  }, [initialProps]);
  return null;
}

async function getPermission() {
  const status = fakeDevice.permission;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  } as PermissionResponse;
}

export const fakeCamera = {
  CameraView,
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod() {
      if (fakeDevice.permission === 'undetermined') fakeDevice.permission = fakeDevice.promptResult;
      return getPermission();
    },
  }),
};
