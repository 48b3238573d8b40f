import { FOOTER_TEMPLATES } from "@/dev/scenes/footers";
import type { Random } from "@/dev/scenes/random";
import { TOKENS } from "@/vision/footer/classes";

const RARE_FOOTER_TEMPLATES = [
  "-{n}-",
  "— {n} —",
  "{n} | Page",
  "Pg {n}",
  "Pg. {n}",
  "P.{n}",
  "page {n} of {m}",
  "PAGE {n}",
  "Page {n} / {m}",
  "{w} – Page {n}",
  "{w} | Page {n}",
  "{w} · {n}",
  "{y} Page {n}",
  "of {m} {w}",
  "of {m} | {w}",
  "Page: {n}",
];

/** Text that appears near the bottom of exam papers and is not a page number. */
const DISTRACTOR_TEMPLATES = [
  "[{n} marks]",
  "({n} marks)",
  "[{n}]",
  "({n})",
  "{n}.",
  "{n})",
  "Q{n}",
  "Q. {n}",
  "{n}{c}",
  "{c}{n}",
  "{n} ({c})",
  "Total {n}",
  "/{m}",
  "Turn over",
  "© {y}",
  "June {y}",
  "{y}/{n}",
  "{n}/{m}/{y}",
  "{n} {m}",
  "{n}.{m}",
  "{n}%",
  "{n}:{m}",
  "Paper {n}",
  "Paper {n}",
  "PAPER {n}",
  "P{n}",
  "P{n}",
  "{n} pages",
  "{n}{c}",
  "{n}{c}",
  "Part {n}",
  "Year {n}",
  "Age {n}",
  "Stage {n}",
  "Fig. {n}",
  "on page {n}",
  "{n} or {m}",
  "{n} to {m}",
  "= {n}",
  "{n} + {m}",
  "{c}",
  "{c}",
  "{c}",
  "{c}{c}",
  "- {c} -",
  "{c}{c}{n}{c}{m}",
  "*{c}{y}*",
  "ii",
  "iv",
  "II",
  "Page {c}",
];

const LABEL_LOOKALIKE_TEMPLATES = [
  "Paper {n}",
  "Paper {n}",
  "Paper {n} of {m}",
  "PAPER {n}",
  "Part {n}",
  "Part {n} of {m}",
  "PART {n}",
  "Pages {n}",
  "Phase {n}",
  "Plate {n}",
  "P{n}",
  "P{n}",
  "P{n}",
];

const WORDS = (
  "answer all the questions in this section write your name and class show working give reasons why " +
  "explain describe calculate which of following is a an to for with from by that each two value graph table " +
  "diagram below shows energy water light speed number total marks paper exam term school year science english " +
  "history maths end blank do not use may be it has was how what when between because equal quickly just next " +
  "page figure off go age people large group family question complete sentence correct box line"
).split(" ");

/** Without "l" and "I", which many faces draw exactly as "1", and with extra digit lookalikes. */
const LETTERS = [..."abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNOPQRSTUVWXYZ", ..."BBBSSZGbgq"];

/** Favours 10 to 19: they are common, and their narrow "1" is the easiest digit to lose. */
export function createNumber(random: Random): string {
  const percentile = random.float(0, 100);
  if (percentile < 30) return String(random.integer(1, 9));
  if (percentile < 36) return "11";
  return String(random.integer(10, percentile < 58 ? 19 : 99));
}

export function createWords(random: Random): string {
  const text = `${random.pick(WORDS)} ${random.pick(WORDS)}`;
  if (random.boolean(0.15)) return text.toUpperCase();
  return random.boolean(0.4) ? text[0].toUpperCase() + text.slice(1) : text;
}

export function createFooterText(random: Random): string {
  if (random.boolean(0.4)) return createNumber(random);
  return fillTemplate(
    random,
    random.pick(random.boolean(0.75) ? FOOTER_TEMPLATES : RARE_FOOTER_TEMPLATES),
  );
}

export function createDistractorText(random: Random): string {
  return fillTemplate(
    random,
    random.pick(random.boolean(0.3) ? LABEL_LOOKALIKE_TEMPLATES : DISTRACTOR_TEMPLATES),
  );
}

function fillTemplate(random: Random, template: string): string {
  return template
    .replace(/\{[nm]\}/g, () => createNumber(random))
    .replace(/\{y\}/g, () => String(random.integer(0, 9999)).padStart(4, "0"))
    .replace(/\{c\}/g, () => random.pick(LETTERS))
    .replace(/\{w\}/g, () => random.pick(WORDS));
}

const PAGE_ABBREVIATION_PATTERN = /\bpg\b\.?|\bp\./g;
const PAGE_LOOKALIKE_PATTERN = /\bp(?!age\b)[a-z]+/g;
const TOKEN_PATTERN = /(?<=\bp)age\b|\bof\b|(?<=\d) (?=\d)|\bp|[a-z]+|\S/g;
const TOKEN_ALIASES: Record<string, string> = { "–": "-", "—": "-", "·": "|", ":": "|" };

/** Converts text to the indices in `TOKENS` that the network should emit for it. */
export function encodeLabels(text: string): number[] {
  const spelling = text
    .toLowerCase()
    .replace(PAGE_ABBREVIATION_PATTERN, "page ")
    .replace(PAGE_LOOKALIKE_PATTERN, "page x");
  return (spelling.match(TOKEN_PATTERN) ?? [])
    .map((token) => TOKEN_ALIASES[token] ?? (TOKENS.includes(token) ? token : "x"))
    .filter((token, index, tokens) => token !== "x" || tokens[index - 1] !== "x")
    .map((token) => TOKENS.indexOf(token));
}
