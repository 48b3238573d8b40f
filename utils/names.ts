const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|sir)\.?$/i;

function splitWords(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** Returns the first word, or the whole name if that word is a title, an initial or a surname. */
export function getShortName(displayName: string): string {
  const [firstWord] = splitWords(displayName);
  const isGivenName =
    firstWord.length > 1 && !TITLE_PATTERN.test(firstWord) && !/[.,]$/.test(firstWord);
  return isGivenName ? firstWord : displayName;
}

export function getInitials(displayName: string): string {
  const words = splitWords(displayName).filter((word) => !TITLE_PATTERN.test(word));
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
