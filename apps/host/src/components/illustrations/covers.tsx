import { palettes } from "@aux-populi/theme";
import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

// Decorative album covers. Each fills a 100 by 100 view box.

const { sunset, lagoon, violet, gold } = palettes;

function Background({ fill }: { fill: string }): ReactElement {
  return <Rect width={100} height={100} fill={fill} />;
}

export function SunsetCover(): ReactElement {
  return (
    <>
      <Background fill={violet.surface} />
      <Circle cx={50} cy={50} r={30} fill={gold.primary} />
      {[51, 58, 65, 72].map((y, index) => (
        <Rect key={y} y={y} width={100} height={1.6 + index * 0.7} fill={violet.surface} />
      ))}
      <Path d="M0 80 22 65 40 78 63 60 100 82V100H0Z" fill={sunset.primary} />
    </>
  );
}

export function RingsCover(): ReactElement {
  const colors = [lagoon.primary, lagoon.surface, gold.text];
  return (
    <>
      <Background fill={lagoon.surface} />
      {[74, 62, 51, 40, 29, 18, 8].map((radius, index) => (
        <Circle key={radius} cx={56} cy={52} r={radius} fill={colors[index % colors.length]} />
      ))}
    </>
  );
}

export function RaysCover(): ReactElement {
  return (
    <>
      <Background fill={gold.primary} />
      {Array.from({ length: 12 }, (_, index) => (
        <Path
          key={index}
          d="M50 50 43 -30H57Z"
          fill={gold.background}
          transform={`rotate(${index * 30} 50 50)`}
        />
      ))}
      <Circle cx={50} cy={50} r={19} fill={gold.secondary} />
    </>
  );
}

export function QuadrantsCover(): ReactElement {
  return (
    <>
      <Background fill={gold.text} />
      <Path d="M0 50A50 50 0 0 1 50 0V50ZM50 50H100A50 50 0 0 1 50 100Z" fill={gold.secondary} />
      <Path d="M0 50H50V100ZM50 0H100V50Z" fill={violet.surface} />
    </>
  );
}

export function WavesCover(): ReactElement {
  return (
    <>
      <Background fill={violet.surface} />
      {Array.from({ length: 9 }, (_, index) => (
        <Path
          key={index}
          d={`M-10 ${index * 12 + 2}q15 -12 30 0t30 0t30 0t30 0`}
          fill="none"
          stroke={index % 2 ? violet.secondary : lagoon.secondary}
          strokeWidth={4.5}
        />
      ))}
    </>
  );
}
