import { Asset } from "expo-asset";

/** A browser with no QR reader of its own gets one from this server. The library's default is a CDN. */
export async function prepareScanner() {
  const [{ prepareZXingModule }, { default: reader }] = await Promise.all([
    import("barcode-detector"),
    import("zxing-wasm/reader/zxing_reader.wasm")
  ]);
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(reader).uri } });
}
