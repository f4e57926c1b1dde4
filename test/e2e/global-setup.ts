import { buildPreview } from '../../dev/automation/build-preview';

export default function setUpPreview() {
  buildPreview();
}
