/** Shared by the app's section lists. NativeWind does not map class names on a SectionList. */
export const SECTION_LIST_PROPS = {
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 20 },
  stickySectionHeadersEnabled: false,
  initialNumToRender: 8,
  windowSize: 5,
  // Lets a keyboard scroll a list whose rows hold no controls.
  tabIndex: 0 as const,
};
