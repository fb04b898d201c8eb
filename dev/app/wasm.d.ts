declare module '*.wasm' {
  /** Where Metro serves the file. */
  const url: string;
  export default url;
}
