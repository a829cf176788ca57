import { brand, palettes } from '@/constants/theme';
import { Markup } from './markup';
import { sizes } from './paging';

const { text, secondary, good, danger } = palettes.light;
const { font, line, padding, gap, title, totalsShare } = sizes;
const rule = '0.5pt solid #94A3B8';

/** Every rule is scoped, since on the web this joins the app's own document. */
export const pageStyle = (landscape = false) =>
  new Markup(`
  @page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: 45pt; }
  body { margin: 0; }
  .paper { color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
    font: ${font}pt/${line / font} system-ui, -apple-system, Roboto, 'Noto Sans Arabic', sans-serif; }
  .paper + .paper { break-before: page; page-break-before: always; }
  .paper p { margin: 0; }
  .paper header, .paper .top { display: flex; align-items: flex-start; gap: ${gap}pt; margin-bottom: ${gap}pt; }
  .paper header > *, .paper .top > * { flex: 1; min-width: 0; }
  .paper header { color: ${brand.navy}; padding-bottom: ${gap - 4}pt; border-bottom: 2pt solid; }
  .paper .title { font-size: ${title}pt; font-weight: 700; }
  .paper .label { color: ${secondary}; }
  .paper .strong { font-weight: 700; }
  .paper .stamp { display: inline-block; margin-top: 4pt; padding: 1pt 10pt; border: 1.5pt solid;
    border-radius: 4pt; color: ${secondary}; font-weight: 700; text-transform: uppercase; }
  .paper .good { color: ${good}; }
  .paper .danger { color: ${danger}; }
  .paper table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; }
  .paper th, .paper td { padding: ${padding / 2}pt 0; text-align: start; vertical-align: top; font-weight: inherit; }
  .paper tr { break-inside: avoid; page-break-inside: avoid; }
  .paper .end { text-align: end; font-variant-numeric: tabular-nums; }
  .paper .center { text-align: center; }
  .paper .facts table { table-layout: auto; }
  .paper .facts td { padding-inline-start: ${padding}pt; }
  .paper .facts tr > * { overflow-wrap: break-word; }
  .paper .rows td { padding: ${padding}pt; border-bottom: ${rule}; }
  .paper .rows th { padding: ${padding}pt; font-weight: 700; color: ${brand.navy}; border-bottom: 1pt solid; }
  .paper .grid td { border: ${rule}; vertical-align: middle; }
  .paper .totals { width: ${totalsShare * 100}%; margin-top: ${gap - 4}pt; margin-inline-start: auto; padding: 0 ${padding}pt; }
  .paper .totals .strong { color: ${brand.navy}; border-top: 1pt solid; }
  .paper .note { margin-top: ${gap}pt; }
`);
