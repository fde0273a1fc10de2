declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

/** In the browser build, the font's address. */
declare module '*.ttf' {
  const url: string;
  export default url;
}
