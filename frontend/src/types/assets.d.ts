// Metro resolves these imports to asset ids.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.gz' {
  const assetId: number;
  export default assetId;
}
