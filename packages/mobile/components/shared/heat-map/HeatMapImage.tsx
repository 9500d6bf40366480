import { Skia } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import { renderHeatMapImage } from '@/lib/heat-map/drawHeatMap';
import type { MapScene } from '@/lib/heat-map/scene';

interface HeatMapImageProps {
  scene: MapScene;
  testID?: string;
}

/** Shows `scene` as a plain image: it needs no GPU surface, and any view capture includes it. */
export function HeatMapImage({ scene, testID }: HeatMapImageProps): ReactElement {
  const { scale: pixelRatio } = useWindowDimensions();
  const source = useMemo(() => {
    const image = renderHeatMapImage(Skia, scene, pixelRatio);
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return { uri };
  }, [scene, pixelRatio]);
  const { width, height } = scene.geometry.layout;
  return (
    <Image aria-hidden source={source} fadeDuration={0} style={{ width, height }} testID={testID} />
  );
}
