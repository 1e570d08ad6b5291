import { writeCameraFile } from './camera';
import { buildPreview } from '../../dev/harness/preview';

export default async function setUpBrowserTests() {
  writeCameraFile();
  await buildPreview();
}
