import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { Camera, CameraPreviewProps } from '@/ports/hardware';

function Preview({ facing, isTorchOn, onReady, onError }: CameraPreviewProps) {
  return (
    <CameraView
      facing={facing}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview,
};
