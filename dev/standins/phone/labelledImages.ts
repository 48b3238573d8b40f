import {
  type EncodedPage,
  type PageReader,
  type Photo,
  UnreadablePhotoError,
} from "@/vision/types";

// Stand-in images: a JPEG of one pixel followed by a text label. The server accepts and decodes
// them, and the label tells which photo a stored page came from and how it was edited.

const ONE_PIXEL_JPEG = Buffer.from(
  "/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AR//Z",
  "base64",
);

export function createLabelledImage(label: string): Uint8Array {
  return new Uint8Array(Buffer.concat([ONE_PIXEL_JPEG, Buffer.from(label)]));
}

export function readImageLabel(image: Uint8Array): string {
  return Buffer.from(image.subarray(ONE_PIXEL_JPEG.length)).toString();
}

function createEncodedPage(label: string): EncodedPage {
  const thumbnail = createLabelledImage(`${label} thumbnail`);
  return { jpeg: createLabelledImage(label), thumbnail, width: 1414, height: 2000 };
}

/** The page keeps the photo's label, unless its first corner is away from the origin. */
export function createLabelledPhoto(label: string): Photo {
  const rejectReading = () => Promise.reject(new Error("A labelled photo has no content to read"));
  let isDisposed = false;
  return {
    bytes: createLabelledImage(label),
    width: 3000,
    height: 4000,
    readPreview: rejectReading,
    readOverview: rejectReading,
    readPage: rejectReading,
    async renderPage({ corners: [{ x, y }] }) {
      if (isDisposed) throw new Error(`Photo "${label}" is disposed`);
      return createEncodedPage(x === 0 && y === 0 ? label : `${label} cropped at ${x},${y}`);
    },
    dispose() {
      isDisposed = true;
    },
  };
}

export const labelledPageReader: PageReader = {
  async openPhoto(bytes) {
    if (bytes.length <= ONE_PIXEL_JPEG.length) {
      throw new UnreadablePhotoError("corrupt", "The image is truncated");
    }
    return createLabelledPhoto(readImageLabel(bytes));
  },
  rotatePage: async (jpeg, quarterTurns) =>
    createEncodedPage(`${readImageLabel(jpeg)} rotated by ${quarterTurns}`),
};
