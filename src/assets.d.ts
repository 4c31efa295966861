/** Metro bundles the file as an asset. The value is the id that expo-asset resolves. */
declare module '*.yaml' {
  const assetModule: number;
  export default assetModule;
}
