/** Metro resolves an asset import to its URL on the web. */
declare module "*.wasm" {
  const url: string;
  export default url;
}
