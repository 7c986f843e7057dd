/** A browser has nothing to ask for. */
export const requestBluetoothPermission: (() => Promise<boolean>) | null = null;
