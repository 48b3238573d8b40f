import sharp from "sharp";

import { MAX_PAGE_PIXELS } from "@/contract/pages";

const THUMBNAIL_LONG_SIDE = 400;

export function createThumbnail(jpeg: Uint8Array): Promise<Buffer> {
  return sharp(jpeg, { limitInputPixels: MAX_PAGE_PIXELS, failOn: "none", autoOrient: true })
    .resize(THUMBNAIL_LONG_SIDE, THUMBNAIL_LONG_SIDE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
}
