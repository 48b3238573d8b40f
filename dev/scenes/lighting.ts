import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import type { Bounds, Size } from "./camera";
import { readCanvas, type RgbaImage } from "./image";
import type { Random } from "./random";
import type { SceneSettings } from "./settings";

/** The light map has one sample for each square of this many frame pixels. */
const LIGHT_CELL_SIZE = 8;

/** Multiplies `frame` in place by uneven, tinted light and the phone's shadow. */
export function applyLighting(frame: RgbaImage, random: Random, settings: SceneSettings): void {
  const lightMap = renderLightMap(random, settings.shadow, {
    width: Math.ceil(frame.width / LIGHT_CELL_SIZE) + 1,
    height: Math.ceil(frame.height / LIGHT_CELL_SIZE) + 1,
  });
  const channelGains = Int32Array.from(
    settings.lightColor,
    (gain) => gain * settings.brightness * 257,
  );
  const rowLight = new Int32Array(lightMap.width);
  const pixels = new Uint8ClampedArray(frame.data.buffer, frame.data.byteOffset, frame.data.length);
  const rowLength = frame.width * 4;

  for (let y = 0; y < frame.height; y++) {
    const rowStart = Math.floor(y / LIGHT_CELL_SIZE) * lightMap.width;
    const weight = y % LIGHT_CELL_SIZE;
    for (let column = 0; column < lightMap.width; column++) {
      const above = lightMap.data[(rowStart + column) * 4];
      const below = lightMap.data[(rowStart + lightMap.width + column) * 4];
      rowLight[column] = above * (LIGHT_CELL_SIZE - weight) + below * weight;
    }
    multiplyRow(pixels.subarray(y * rowLength, (y + 1) * rowLength), rowLight, channelGains);
  }
}

function multiplyRow(row: Uint8ClampedArray, rowLight: Int32Array, channelGains: Int32Array): void {
  // Fixed point: 8 bits of light, 3 + 3 bits of interpolation and 8 bits of channel gain.
  const fractionBits = 22;
  for (let x = 0, offset = 0; offset < row.length; x++, offset += 4) {
    const column = (x / LIGHT_CELL_SIZE) | 0;
    const weight = x % LIGHT_CELL_SIZE;
    const light = rowLight[column] * (LIGHT_CELL_SIZE - weight) + rowLight[column + 1] * weight;
    row[offset] = (row[offset] * light * channelGains[0]) >> fractionBits;
    row[offset + 1] = (row[offset + 1] * light * channelGains[1]) >> fractionBits;
    row[offset + 2] = (row[offset + 2] * light * channelGains[2]) >> fractionBits;
    row[offset + 3] = 255;
  }
}

function renderLightMap(random: Random, shadow: number, { width, height }: Size): RgbaImage {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  const [x, y] = [random.float(0.1, 0.9) * width, random.float(0.1, 0.9) * height];
  const falloff = context.createRadialGradient(x, y, 0, x, y, Math.max(width, height));
  falloff.addColorStop(0, "#fff");
  falloff.addColorStop(1, `hsl(0, 0%, ${random.integer(66, 92)}%)`);
  context.fillStyle = falloff;
  context.fillRect(0, 0, width, height);
  if (shadow > 0) drawPhoneShadow(context, random, shadow, { width, height });
  return readCanvas(canvas);
}

function drawPhoneShadow(
  context: SKRSContext2D,
  random: Random,
  opacity: number,
  { width, height }: Size,
): void {
  const phoneWidth = Math.min(width, height) * random.float(0.25, 0.42);
  context.filter = `blur(${(phoneWidth * random.float(0.02, 0.1)).toFixed(2)}px)`;
  context.translate(random.float(0.3, 0.7) * width, random.float(0.45, 0.8) * height);
  context.rotate(random.float(-1, 1));
  context.fillStyle = `rgba(0, 0, 0, ${opacity})`;
  context.beginPath();
  context.roundRect(-phoneWidth / 2, -phoneWidth, phoneWidth, 2 * phoneWidth, phoneWidth / 8);
  // The hand and forearm that hold the phone.
  context.roundRect(-phoneWidth / 4, 0, phoneWidth, 8 * phoneWidth, phoneWidth / 2);
  context.fill();
}

/** Adds a specular highlight whose core saturates and erases the writing under it. */
export function applyGlare({ data, width, height }: RgbaImage, random: Random, page: Bounds): void {
  const centerX = page.left + page.width * random.float(0.38, 0.6);
  const centerY = page.top + page.height * random.float(0.35, 0.65);
  const radiusX = page.width * random.float(0.22, 0.34);
  const radiusY = page.height * random.float(0.13, 0.22);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const squaredDistance = ((x - centerX) / radiusX) ** 2 + ((y - centerY) / radiusY) ** 2;
      if (squaredDistance >= 1) continue;
      const addedLight = 340 * (1 - squaredDistance) ** 3;
      const start = (y * width + x) * 4;
      for (let offset = start; offset < start + 3; offset++)
        data[offset] = Math.min(255, data[offset] + addedLight);
    }
  }
}
