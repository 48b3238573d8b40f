// Sheaf's mark: a ticked page in front of a fan of sheets. Fill each path with the even-odd rule.

export const MARK_VIEW_BOX_SIZE = 100;

export const MARK_PATHS = [
  { opacity: 0.45, d: "M16.6 27.9 9.6 31.3a7 7 0 0 0-3.2 9.4L28 83.6c.4.8 1.4.4 1.2-.4z" },
  { opacity: 0.7, d: "M35.5 13.6 24.8 15.9a7 7 0 0 0-5.4 8.4L34.1 88.2c.2.9 1.4.7 1.4-.2z" },
  {
    opacity: 1,
    d:
      "M47 10h23.5a6 6 0 0 1 4.2 1.8l17.5 17.5a6 6 0 0 1 1.8 4.2V82a8 8 0 0 1-8 8H47a8 8 0 0 1-8-8V18a8 8 0 0 1 8-8z" +
      "M57.3 52.2a4 4 0 0 0-5.6 5.6l8.5 8.5a4 4 0 0 0 5.8-.2l15.5-17.4a4 4 0 0 0-6-5.4L62.8 57.7z",
  },
];
