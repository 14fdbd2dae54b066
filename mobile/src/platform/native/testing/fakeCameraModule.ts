interface NativePermission {
  granted: boolean;
  canAskAgain: boolean;
}

export const fakeCameraModule = {
  getCameraPermissionsAsync: jest.fn<Promise<NativePermission>, []>(),
  requestCameraPermissionsAsync: jest.fn<Promise<NativePermission>, []>(),
};

expo.modules.ExpoCamera = fakeCameraModule;
