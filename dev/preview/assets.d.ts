// Not `vite/client`, whose type for a PNG clashes with the one that the app's code needs.
declare module '*.svg' {
  const url: string;
  export default url;
}

declare module '*?url' {
  const url: string;
  export default url;
}
