const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** x and y translate the image's centre, in points. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

/** Limits the translation so that the scaled frame still covers the viewport. */
export function clampTransform({ scale, x, y }: ZoomTransform, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Multiplies the scale by factor. The pixel under focus, a point of the viewport, keeps its position. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return clampTransform(
    {
      scale,
      x: focusX + (transform.x - focusX) * ratio,
      y: focusY + (transform.y - focusY) * ratio,
    },
    viewport,
  );
}
