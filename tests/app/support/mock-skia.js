import { View } from 'react-native';

// Skia's own mock needs its WebAssembly build and a test environment of its own. With this one,
// victory-native still calculates every path, and each drawing element is a host element.

/** Accepts any chain of calls. */
const pathBuilder = new Proxy(
  {},
  { get: (_, name) => () => (name === 'build' ? {} : pathBuilder) },
);

export const Skia = {
  Color: (color) => color,
  Paint: () => pathBuilder,
  Path: { MakeFromSVGString: (svg) => ({ svg }), Rect: (rect) => ({ rect }) },
  PathBuilder: { Make: () => pathBuilder },
  XYWHRect: (x, y, width, height) => ({ x, y, width, height }),
};

export const FillType = { EvenOdd: 'evenOdd' };
export const PaintStyle = { Stroke: 'stroke' };

export const rect = Skia.XYWHRect;
export const vec = (x, y) => ({ x, y });
export const useCanvasRef = () => ({ current: null });

export const Canvas = View;
export const Circle = 'SkiaCircle';
export const DashPathEffect = 'SkiaDashPathEffect';
export const Group = 'SkiaGroup';
export const Line = 'SkiaLine';
export const LinearGradient = 'SkiaLinearGradient';
export const Path = 'SkiaPath';
export const Rect = 'SkiaRect';
