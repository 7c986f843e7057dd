declare module "*.css";

declare module "*.wav" {
  const asset: number;
  export default asset;
}

declare module "*.png" {
  const asset: number;
  export default asset;
}

declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };
