const barWidth = 16;
const baseline = 80;

/** Three people who are also equalizer bars, in a 100 by 100 view box on the gradient. */
export const logo = {
  viewBox: "0 0 100 100",
  cornerRadius: 26,
  figures: [
    { centerX: 27, headY: 41 },
    { centerX: 50, headY: 24 },
    { centerX: 73, headY: 34 },
  ].map(({ centerX, headY }) => {
    const bodyY = headY + 11;
    return {
      head: { cx: centerX, cy: headY, r: barWidth / 2 },
      body: {
        x: centerX - barWidth / 2,
        y: bodyY,
        width: barWidth,
        height: baseline - bodyY,
        rx: barWidth / 2,
      },
    };
  }),
};
