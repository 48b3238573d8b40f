/** A space inside a Chinese, Japanese or Korean name is optional. */
const CJK_SPACE_PATTERN = /(?<=[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]) /gu;

function listWords(text: string): string[] {
  // Upper-casing first makes "ß" equal "SS", and the Turkish "ı" equal "I".
  const folded = text.normalize("NFKC").toUpperCase().replaceAll("İ", "I").toLowerCase();
  return (
    folded
      .replace(CJK_SPACE_PATTERN, "")
      .replace(/['’ʼ`]/g, "")
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** Equal for names that differ only in letter case, punctuation or the amount of spacing. */
export function getNameKey(name: string): string {
  return listWords(name).join(" ");
}

/** Also equal for names that differ in word order or Latin accents: "Kovač, Dan", "Dan Kovac". */
export function getLooseNameKey(name: string): string {
  const unaccented = name.normalize("NFD").replace(/[\u0300-\u036F]/g, "");
  return listWords(unaccented).sort().join(" ");
}

/** Ignores what a spreadsheet changes in a number: leading zeros, and a trailing ".0". */
export function getExternalIdKey(externalId: string): string {
  return externalId
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^0*(\d+)([.,]0{1,2})?$/, "$1");
}

/** Equal for "7B", "7 b" and "Class 7-B". */
export function getClassKey(className: string): string {
  return listWords(className)
    .join("")
    .replace(/^(class|form|grade|year)(?=.)/, "");
}
