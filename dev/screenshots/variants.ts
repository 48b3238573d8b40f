import type { CDPSession, Page } from "playwright-core";

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  "large-text": { ...PHONE, fontScale: 1.6 },
  phone: PHONE,
};

export const VARIANTS = Object.entries(DEVICES).flatMap(([deviceName, device]) =>
  (["light", "dark"] as const).map((colorScheme) => ({
    ...device,
    colorScheme,
    name: `${deviceName}-${colorScheme}`,
  })),
);

export type Variant = (typeof VARIANTS)[number];

/** Tours tap through the app at this size, where the rows that they need are mounted. */
export const DEFAULT_VARIANT = VARIANTS[VARIANTS.length - 1];

/** An override lasts as long as its DevTools session, so each page keeps one. */
const devToolsSessions = new WeakMap<Page, CDPSession>();

export async function applyVariant(
  page: Page,
  { viewport, insets, fontScale, colorScheme }: Variant,
): Promise<void> {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // Only font sizes are in rem, so this has the effect of a phone's text size setting.
  await page.evaluate(
    (fontSize) => {
      document.documentElement.style.fontSize = fontSize;
    },
    `${fontScale * 100}%`,
  );
}
