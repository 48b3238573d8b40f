import sharp from "sharp";

const MAX_ANGLE_DEGREES = 20;
const ANGLE_STEP_DEGREES = 0.25;
const INK_THRESHOLD = 128;

/**
 * Returns the slope of the text lines between two fractions of the image's height, in degrees:
 * the angle at which the ink pixels project onto the fewest rows.
 */
export async function measureLineAngle(
  image: Uint8Array,
  top: number,
  bottom: number,
): Promise<number> {
  const { data, info } = await sharp(image).grayscale().raw().toBuffer({ resolveWithObject: true });
  const inkPoints: [number, number][] = [];
  for (let y = Math.round(top * info.height); y < bottom * info.height; y++) {
    for (let x = Math.round(0.05 * info.width); x < 0.95 * info.width; x++) {
      if (data[y * info.width + x] < INK_THRESHOLD) inkPoints.push([x, y]);
    }
  }
  if (inkPoints.length < 1000)
    throw new Error(`Only ${inkPoints.length} ink pixels between ${top} and ${bottom}`);

  let best = { angle: NaN, score: 0 };
  for (let angle = -MAX_ANGLE_DEGREES; angle <= MAX_ANGLE_DEGREES; angle += ANGLE_STEP_DEGREES) {
    const slope = Math.tan((angle * Math.PI) / 180);
    const rowCounts = new Float64Array(info.height + 2 * info.width);
    for (const [x, y] of inkPoints) rowCounts[Math.round(y - x * slope) + info.width]++;
    const score = rowCounts.reduce((sum, count) => sum + count * count, 0);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}
