/** The file of an unsent page is missing, or no longer has the hash that it was saved with. */
export class DamagedImageError extends Error {
  override readonly name = "DamagedImageError";
}

export const DAMAGED_IMAGE_MESSAGE = "The picture on this phone is damaged. Please retake the page";
