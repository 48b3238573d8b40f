const defaultTheme = require("tailwindcss/defaultTheme");

const { MAX_CONTENT_WIDTH } = require("./theme/layout");
const { PALETTES } = require("./theme/palette");

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function convertRemToPixels(length) {
  return length.endsWith("rem") ? `${parseFloat(length) * 16}px` : length;
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./{app,components,contexts}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Android cannot select a weight within a custom family, so `font-bold` names a font file.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      black: "#000000",
      white: "#ffffff",
      ...mapValues(PALETTES.dark, (_, role) => `rgb(var(--color-${role}) / <alpha-value>)`),
    },
    // Only font sizes use rem, so a larger system font scales text and leaves the layout alone.
    spacing: mapValues(defaultTheme.spacing, convertRemToPixels),
    borderRadius: mapValues(defaultTheme.borderRadius, convertRemToPixels),
    extend: {
      fontFamily: {
        sans: ["GoogleSansFlex-Regular", "sans-serif"],
        medium: ["GoogleSansFlex-Medium", "sans-serif"],
        semibold: ["GoogleSansFlex-SemiBold", "sans-serif"],
        bold: ["GoogleSansFlex-Bold", "sans-serif"],
        mono: ["JetBrainsMono-Medium", "monospace"],
      },
      fontSize: { "5xl": ["44px", "54px"] },
      maxWidth: { dialog: "440px", content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
};
