import { expect, test } from "vitest";

import { canShapeText, shapeText } from "@/server/print/textShaping";

async function listOutlines(text: string) {
  return (await shapeText(text)).glyphs
    .map(({ outline }) => outline)
    .filter(({ length }) => length > 0);
}

async function listIsolatedOutlines(characters: string) {
  return (await Promise.all([...characters].map(listOutlines))).flat();
}

// prettier-ignore
test.for([
  "Nguyễn Thị Đào", "Ọláwálé Adébáyọ̀", "Ольга Қасымова", "Γιώργος", "Արամ", "ნინო", "محمد عبد الله",
  "علی\u200Cرضا", "שרה כהן", "ኃይሌ", "ޢަލީ", "श्रीलक्ष्मी", "রবীন্দ্রনাথ", "ਗੁਰਪ੍ਰੀਤ", "ગાંધી", "ଓଡ଼ିଆ",
  "கோபால்", "లక్ష్మి", "ಕೃಷ್ಣ", "ലക്ഷ്മി", "ශ්\u200Dරී", "สมศักดิ์", "ສົມສັກ", "ស៊ីសុវត្ថិ", "အောင်ဆန်း", "བསྟན་འཛིན",
  "王小明", "陳淑惠", "髙橋 さくら", "김민준", "ᐃᓄᒃ", "ᏎᏉᏯ", "ⵎⴰⵙⵉⵏ", "ᠪᠠᠲᠤ", "ߒߞߏ", "ܝܘܚܢܢ", "ᱥᱟᱱ", "ꯃꯤꯇꯩ",
])("the bundled fonts cover %s", async (name) => {
  expect(await canShapeText(name)).toBe(true);
});

test("a character without a glyph is reported", async () => {
  expect(await canShapeText("Ann \u{13000}")).toBe(false);
});

test("Hebrew runs from right to left after Latin text", async () => {
  expect(await listOutlines("AB \u05D0\u05D1")).toEqual(
    await listIsolatedOutlines("AB\u05D1\u05D0"),
  );
});

test("Arabic letters take their initial, medial and final forms", async () => {
  const outlines = [...(await listOutlines("ههه")), ...(await listOutlines("ه"))];
  expect(new Set(outlines.map((outline) => JSON.stringify(outline))).size).toBe(4);
});

test("the Devanagari vowel sign I is drawn before its consonant", async () => {
  const [consonant] = await listOutlines("क");
  expect((await listOutlines("कि"))[1]).toEqual(consonant);
});

test("a Thai tone mark is stacked on its letter, not set beside it", async () => {
  expect((await shapeText("นี้")).width).toBe((await shapeText("น")).width);
});
