/** On a tablet, a screen's content is a centred column of at most this many points. */
export const MAX_CONTENT_WIDTH = 720;
