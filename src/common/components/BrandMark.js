import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors } from '../../theme';

const WIDTH = 184;
const HEIGHT = 122;
// The origin is the centre of the dot, and each feather is this path rotated about it.
const FEATHER_PATH =
  'M0 -18C-7 -40 -17 -62 -17 -83C-17 -97 -10 -106 0 -106C10 -106 17 -97 17 -83C17 -62 7 -40 0 -18Z';
const FEATHERS = [
  { angle: -57, opacity: 0.58 },
  { angle: 57, opacity: 0.58 },
  { angle: -29, opacity: 0.78 },
  { angle: 29, opacity: 0.78 },
  { angle: 0, opacity: 1 },
];

/** `size` is the width, and `color` is the feathers' colour value. */
const BrandMark = ({ size = WIDTH, color = brandColors.onGradient }) => (
  <Svg
    aria-hidden
    width={size}
    height={(size * HEIGHT) / WIDTH}
    viewBox={`-92 -107 ${WIDTH} ${HEIGHT}`}
  >
    {FEATHERS.map(({ angle, opacity }) => (
      <Path
        key={angle}
        d={FEATHER_PATH}
        fill={color}
        opacity={opacity}
        transform={`rotate(${angle})`}
      />
    ))}
    <Circle r={14} fill={brandColors.gold} />
  </Svg>
);

export default BrandMark;
