export const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A scale about the centre of the viewport, followed by a translation by `x` and `y`. */
interface ZoomTransform extends Point {
  scale: number;
}

interface ZoomLayout {
  viewport: Size;
  /** Width divided by height. */
  imageAspectRatio: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the image by `change`, until its edge reaches the viewport's. An axis on which it fits stays centred. */
export function applyPan({ scale, x, y }: ZoomTransform, change: Point, layout: ZoomLayout): ZoomTransform {
  'worklet';
  const { viewport, imageAspectRatio } = layout;
  const imageWidth = scale * Math.min(viewport.width, viewport.height * imageAspectRatio);
  return {
    scale,
    x: clampOffset(x + change.x, imageWidth, viewport.width),
    y: clampOffset(y + change.y, imageWidth / imageAspectRatio, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint`, in viewport coordinates, stationary. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const change = {
    x: growth * (transform.x + layout.viewport.width / 2 - focalPoint.x),
    y: growth * (transform.y + layout.viewport.height / 2 - focalPoint.y),
  };
  return applyPan({ ...transform, scale }, change, layout);
}
