// Metro resolves an asset import to the asset's registry ID.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
