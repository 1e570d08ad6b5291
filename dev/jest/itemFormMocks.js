// Mocks of the native modules behind the item form. mediaMocks.js gives them a behaviour.

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const { createPermissionHook } = jest.requireActual('expo');
  const takePictureAsync = jest.fn();
  const grantPermission = async () => ({ granted: true });
  const Camera = {
    getCameraPermissionsAsync: jest.fn(grantPermission),
    requestCameraPermissionsAsync: jest.fn(grantPermission),
  };

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    return createElement(View, { testID: 'camera-view', ...props });
  }

  const useCameraPermissions = createPermissionHook({
    getMethod: Camera.getCameraPermissionsAsync,
    requestMethod: Camera.requestCameraPermissionsAsync,
  });
  return { Camera, CameraView, takePictureAsync, useCameraPermissions };
});

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
