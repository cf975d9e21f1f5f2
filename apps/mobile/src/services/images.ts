import type { View } from 'react-native';

export type ImageRequest = {
  /** An opaque, laid-out view with `collapsable={false}`. */
  view: View;
  /** Includes the `.png` extension. */
  fileName: string;
};

/** Renders a view to a PNG and hands it to the system. Both methods reject on failure. */
export type ImageService = {
  shareImage: (request: ImageRequest) => Promise<void>;
  saveImage: (request: ImageRequest) => Promise<'saved' | 'denied'>;
};
