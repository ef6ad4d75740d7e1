export const SAMPLE_PHOTO_SIZE = { width: 1280, height: 960 };

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawPipe(x: number, top: number, height: number, width = 26): string {
  return `<rect x="${x}" y="${top}" width="${width}" height="${height}" fill="url(#copper)"/>
    <rect x="${x - 6}" y="${top + height / 3}" width="${width + 12}" height="40" rx="5" fill="url(#brass)"/>`;
}

const BOILER = `
  ${drawPipe(470, 680, 280)}${drawPipe(570, 680, 280)}${drawPipe(680, 680, 280)}${drawPipe(780, 680, 280)}
  <rect x="585" y="0" width="110" height="110" fill="url(#enamel)"/>
  <rect x="420" y="112" width="480" height="600" rx="22" opacity=".18"/>
  <rect x="400" y="90" width="480" height="600" rx="22" fill="url(#enamel)"/>
  <rect x="400" y="560" width="480" height="96" fill="#37404a"/>
  <rect x="570" y="582" width="140" height="52" rx="6" fill="#7fd6e8"/>
  <circle cx="480" cy="608" r="26" fill="#c9ced4"/><circle cx="800" cy="608" r="26" fill="#c9ced4"/>
  <rect x="600" y="150" width="80" height="14" rx="7" fill="#9aa3ad"/>
  <rect x="650" y="790" width="96" height="18" rx="9" fill="#e0b422"/>`;

const LEAKING_VALVE = `
  <ellipse cx="650" cy="900" rx="260" ry="70" fill="#7a5230" opacity=".35"/>
  <rect x="0" y="440" width="1280" height="110" opacity=".15"/>
  <g transform="rotate(90 640 460)"><rect x="590" y="-180" width="100" height="1280" fill="url(#copper)"/>
    <rect x="560" y="300" width="160" height="320" rx="24" fill="url(#brass)"/></g>
  <rect x="612" y="280" width="56" height="110" fill="url(#brass)"/>
  <rect x="590" y="240" width="380" height="54" rx="27" fill="#c62f2f"/>
  <ellipse cx="770" cy="520" rx="52" ry="36" fill="#5fae96" opacity=".85"/>
  ${repeatShape(3, index => `<path d="M770 ${580 + index * 90}q24 40 0 48q-24-8 0-48" fill="#8fc3e0"/>`)}`;

const PRESSURE_GAUGE = `
  ${drawPipe(604, 700, 260, 72)}
  <circle cx="656" cy="436" r="310" opacity=".18"/><circle cx="640" cy="420" r="310" fill="#8b939c"/>
  <circle cx="640" cy="420" r="280" fill="#fbfbf7"/>
  <path d="M478 258a229 229 0 0 1 162-67" fill="none" stroke="#3d9b57" stroke-width="36"/>
  <path d="M852 332a229 229 0 0 1-50 250" fill="none" stroke="#c62f2f" stroke-width="36"/>
  ${repeatShape(21, index => `<rect x="637" y="152" width="6" height="${index % 5 ? 24 : 58}" fill="#222" transform="rotate(${index * 13.5 - 135} 640 420)"/>`)}
  <path d="M630 460l10-260 10 260z" fill="#222" transform="rotate(-104 640 420)"/>
  <circle cx="640" cy="420" r="26" fill="#444"/>`;

const SUBJECTS = [BOILER, LEAKING_VALVE, PRESSURE_GAUGE];

function drawGradient(id: string, [edge, highlight]: [string, string]): string {
  return `<linearGradient id="${id}"><stop stop-color="${edge}"/>
    <stop offset=".35" stop-color="${highlight}"/><stop offset="1" stop-color="${edge}"/></linearGradient>`;
}

/** Returns an SVG picture of a plant room. The subjects repeat with `index`. */
export function drawSamplePhoto(index: number): string {
  const { width, height } = SAMPLE_PHOTO_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${drawGradient('copper', ['#7c3f1d', '#e3a070'])}${drawGradient('brass', ['#86691f', '#ecd283'])}
    ${drawGradient('enamel', ['#d3d8dd', '#ffffff'])}${drawGradient('wall', ['#a9a69d', '#d6d3ca'])}
    <rect width="${width}" height="${height}" fill="url(#wall)"/>
    ${repeatShape(6, row => `<rect y="${row * 160 + 80}" width="${width}" height="4" opacity=".1"/>`)}
    ${SUBJECTS[index % SUBJECTS.length]}
  </svg>`;
}
