import type { SKRSContext2D } from "@napi-rs/canvas";

import type { Random } from "@/dev/scenes/random";

/**
 * Ways to write each character. A space separates strokes, and each pair of digits is a control
 * point on a grid 6 wide and 9 tall. Handwriting fonts alone are far neater than real writing.
 */
const PEN_PATHS: Record<string, string[]> = {
  "0": ["30110639675130", "40110739665020"],
  "1": ["303539", "13404049", "12303039 1959"],
  "2": ["1130622609 0969", "02205054190727 274969"],
  "3": ["114062242465683908", "00606024246659 5908"],
  "4": ["40060666 4049", "10050565 4249"],
  "5": ["10040443664908 1060", "601010040453683908"],
  "6": ["50210629685516", "40030849662406"],
  "7": ["00606029", "01606029 1565"],
  "8": ["5120026639074351", "3001346130 3407396734"],
  "9": ["51200224525151 5159", "612002456161572908"],
  "/": ["503519"],
  "-": ["153555"],
  " ": [""],
};

/** Writes `text` with jittered strokes, `height` tall, in a box whose top-left is the origin. */
export function drawPenText(
  context: SKRSContext2D,
  random: Random,
  text: string,
  height: number,
): void {
  const unit = height / 9;
  const jitter = random.float(0.3, 0.9);
  context.lineWidth = height * random.float(0.06, 0.13);
  context.lineCap = "round";
  context.beginPath();
  [...text].forEach((character, index) => {
    for (const stroke of random.pick(PEN_PATHS[character]).split(" ")) {
      const points = (stroke.match(/\d\d/g) ?? []).map(([x, y]) => ({
        x: (index * 8 + 1 + Number(x) + random.float(-jitter, jitter)) * unit,
        y: (Number(y) + random.float(-jitter, jitter)) * unit,
      }));
      points.forEach(({ x, y }, pointIndex) => {
        const next = points[pointIndex + 1] ?? { x, y };
        if (pointIndex === 0) context.moveTo(x, y);
        else context.quadraticCurveTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
      });
    }
  });
  context.stroke();
}

export function measurePenText(text: string, height: number): number {
  return (text.length * 8 * height) / 9;
}

/** Fills a box with marks that are not text: blots, ticks, frames, rings and bars. */
export function drawGraphics(
  context: SKRSContext2D,
  random: Random,
  width: number,
  height: number,
): void {
  const pickX = () => random.float(0, width);
  const pickY = () => random.float(0, height);
  context.lineWidth = height * random.float(0.05, 0.2);
  context.beginPath();
  switch (random.pick(["scribble", "scribble", "frame", "ring", "bracket", "bars"])) {
    case "scribble":
      context.moveTo(pickX(), 0);
      for (let count = random.integer(0, 3); count > 0; count--) context.lineTo(pickX(), pickY());
      context.quadraticCurveTo(pickX(), pickY(), pickX(), height);
      break;
    case "frame":
      context.rect(0, 0, width, height);
      break;
    case "ring":
      context.arc(width / 2, height / 2, height / 2, 0, 2 * Math.PI);
      break;
    case "bracket": {
      const [x, y] = [random.pick([0, width]), random.pick([0, height])];
      context.moveTo(width - x, y);
      context.lineTo(x, y);
      context.lineTo(x, height - y);
      break;
    }
    default:
      for (let count = random.integer(1, 6); count > 0; count--)
        context.rect(pickX(), 0, random.float(0.1, 2), height);
  }
  context.stroke();
  if (random.boolean(0.25)) context.fill();
}
