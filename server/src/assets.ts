// The build keeps this relative path: dist/bin/ beside dist/assets/.
export const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);
