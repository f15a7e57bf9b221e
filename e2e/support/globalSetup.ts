import { startPreview } from "../../scripts/support/preview";

export default async function setUpPreview() {
  const preview = await startPreview();
  return preview.stop;
}
