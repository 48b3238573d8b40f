import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
} from "@shopify/react-native-skia";

export type SkiaApi = typeof Skia;

// Importing Skia's enums as values would load React Native. The compiler checks each number
// against the enum member in its type.
export const ALPHA_OPAQUE: AlphaType.Opaque = 1;
export const ALPHA_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_SOURCE_OVER: BlendMode.SrcOver = 3;
export const BLEND_MODULATE: BlendMode.Modulate = 13;
export const BLEND_OVERLAY: BlendMode.Overlay = 15;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const TILE_DECAL: TileMode.Decal = 3;
export const VERTEX_TRIANGLES: VertexMode.Triangles = 0;

/** Registers `resource` for disposal at the end of the enclosing scope, and returns it. */
export type TrackResource = <T extends { dispose(): void }>(resource: T) => T;

/** Runs a synchronous `action`, then disposes what it tracked: Skia's memory is not collected. */
export function runInScope<T>(action: (track: TrackResource) => T): T {
  const resources: { dispose(): void }[] = [];
  try {
    return action((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}
