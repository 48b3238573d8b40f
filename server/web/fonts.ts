import path from "node:path";

// The bundle in server/dist/ is at the same depth as this file.
export const FONT_DIRECTORY = path.join(__dirname, "../../assets/fonts");

export const FONTS = [
  { family: "Google Sans Flex", weight: 400, fileName: "GoogleSansFlex-Regular.ttf" },
  { family: "Google Sans Flex", weight: 500, fileName: "GoogleSansFlex-Medium.ttf" },
  { family: "Google Sans Flex", weight: 600, fileName: "GoogleSansFlex-SemiBold.ttf" },
  { family: "Google Sans Flex", weight: 700, fileName: "GoogleSansFlex-Bold.ttf" },
  { family: "JetBrains Mono", weight: 500, fileName: "JetBrainsMono-Medium.ttf" },
];
