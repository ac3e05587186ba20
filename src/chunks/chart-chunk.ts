// Every component that draws with Skia, one export a line. Screens get them from `getLazyChart`.
export {};
