import { HELD_OUT_FACES } from "./fonts";
import type { Random } from "./random";
import type { FooterOptions } from "./sheet";

/** `{n}` is the page number and `{m}` the page count. */
export const FOOTER_TEMPLATES = [
  "Page {n} of {m}",
  "{n} / {m}",
  "- {n} -",
  "{n}",
  "Page {n}",
  "{n} of {m}",
  "{n}/{m}",
  "– {n} –",
  "Page {n}/{m}",
  "PAGE {n} OF {m}",
  "page {n}",
  "p. {n}",
  "Page | {n}",
];

const COMMON_TEMPLATE_COUNT = 5;

export function formatFooter(template: string, pageNo: number, pageCount: number): string {
  return template.replace("{n}", String(pageNo)).replace("{m}", String(pageCount));
}

export function createRandomFooter(
  random: Random,
  pageNo: number,
  pageCount: number,
): FooterOptions {
  const templates = random.boolean(0.6)
    ? FOOTER_TEMPLATES.slice(0, COMMON_TEMPLATE_COUNT)
    : FOOTER_TEMPLATES;
  return {
    text: formatFooter(random.pick(templates), pageNo, pageCount),
    face: random.pick(HELD_OUT_FACES),
    variant: random.boolean(0.2) ? "700-normal" : "400-normal",
    sizePt: random.pick([9, 10, 10, 11, 11, 12, 12, 14]),
    align: random.pick(["center", "center", "left", "right"] as const),
    bottomMm: random.float(9, 22),
    color: random.pick([undefined, undefined, "#555"]),
  };
}
