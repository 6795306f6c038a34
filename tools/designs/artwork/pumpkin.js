import { drawSymmetric, fillEllipse, fillPath } from './drawing';

/** About 220 wide, standing on the origin. `colors` runs from the outer lobes to the middle one. */
export const drawPumpkin = (colors) => [
  fillPath('M-14-140Q-10-178 14-192L28-178Q10-168 14-140z', '#5E6B2E'),
  drawSymmetric(fillEllipse(54, -76, 56, 70, colors[0])),
  drawSymmetric(fillEllipse(30, -76, 50, 75, colors[1])),
  fillEllipse(0, -75, 38, 77, colors[2]),
];
