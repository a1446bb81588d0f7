import { createContext, useContext } from 'react';

export const FrameContext = createContext();
/** The frame that curves are sampled on. It lags behind the real one while the view is panned. */
export const SamplingContext = createContext();
/** The boxes that labels took, which the numbers on the axes give way to. */
export const LabelBoxesContext = createContext();
/** Told whether a drag is going on, so that text can wait. */
export const DraggingContext = createContext(() => {});

/** The Plot's frame, for a layer of your own: {view, width, height, box, xScale, yScale, toX, toY, fromX, fromY}. */
export const useFrame = () => useContext(FrameContext);
