export function createSvgUri(
  width: number,
  height: number,
  content: string
): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function drawLandscape(
  skyTop: string,
  skyBottom: string,
  sun: string,
  hills: string
): string {
  return createSvgUri(
    90,
    190,
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTop}"/><stop offset=".7" stop-color="${skyBottom}"/></linearGradient>` +
      `<rect width="90" height="190" fill="url(#sky)"/><circle cx="58" cy="104" r="15" fill="${sun}"/>` +
      `<path d="M0 122Q22 96 48 120T90 112V190H0Z" fill="${hills}" opacity=".55"/>` +
      `<path d="M0 146Q30 124 56 142T90 138V190H0Z" fill="${hills}"/>`
  );
}

export const SAMPLE_IMAGES = [
  {
    label: "Sunrise",
    uri: drawLandscape("#4a5aa8", "#ffb27a", "#fff1c9", "#4b2c55"),
  },
  {
    label: "Meadow",
    uri: drawLandscape("#2f8fd0", "#cdeef5", "#fff7b8", "#2d6a3e"),
  },
  {
    label: "Night",
    uri: drawLandscape("#070b24", "#2b3f7a", "#e8ecff", "#0a1128"),
  },
];
