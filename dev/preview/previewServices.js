import { PreviewDatePicker } from './PreviewDatePicker';
import { confirm, openSystemSettings } from './previewDialogs';
import { previewPhotoFiles } from './previewPhotoFiles';
import { previewStorage } from './previewStorage';

/** Browser stand-ins for the services of src/device/index.js. */
export const previewServices = {
  storage: previewStorage,
  photoFiles: previewPhotoFiles,
  DatePicker: PreviewDatePicker,
  confirm,
  openSystemSettings,
};
