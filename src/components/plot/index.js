// The one plot kit. A picture is a VizFrame around a Plot of layers, with Sliders and a Legend below it:
//
//   <VizFrame testID="viz-graph" title={title} summary={messages}>
//     <Plot view={frameFunctions([tree], 'x')} labels={[{ x, y, content }]} handles={<Handle x={x} y={y} … />}>
//       <Grid />
//       <Curve tree={tree} variable="x" />
//     </Plot>
//   </VizFrame>
export { Bars } from './Bars.js';
export { Curve } from './Curve.js';
export { Grid } from './Grid.js';
export { Handle } from './Handle.js';
export { Legend, Swatch } from './Legend.js';
export { Dots, Marker } from './Marker.js';
export { Paced } from './Paced.js';
export { Plot } from './Plot.js';
export { Region } from './Region.js';
export { Line, Outline, Segment } from './Segment.js';
export { Slider } from './Slider.js';
export { Summary, VizFrame } from './VizFrame.js';
export { adjustable } from './adjustable.js';
export { useFrame } from './context.js';
export { useSettled } from './hooks.js';
