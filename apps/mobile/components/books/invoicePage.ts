import { balanceOf, lineAmount } from '@ttpm/domain/books/invoices';
import type { Invoice } from '@ttpm/domain/books/schemas';
import { monthOf } from '@ttpm/domain/calendar';
import { formatAmount, formatExact, groupDigits } from '@ttpm/domain/money/format';
import { clsx } from 'clsx';
import { brand, palettes } from '@/constants/theme';
import type { Money } from '@/hooks/money/useMoney';
import type { Format } from '@/hooks/ui/useFormat';
import { currentLanguage, i18n } from '@/services/language/i18n';

class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | Markup[] | null | false;

function write(part: Part | undefined): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(write).join('');
  return (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every string that is put in, so nothing that a user typed can become markup. */
function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(template.map((source, index) => source + write(parts[index])).join(''));
}

const { text, secondary, border, good, danger } = palettes.light;

const style = markup`
  @page { size: A4; margin: 16mm; }
  body { margin: 0; color: ${text}; overflow-wrap: anywhere;
    font: 10pt/1.5 system-ui, -apple-system, Roboto, 'Noto Sans Arabic', sans-serif; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.2; }
  h2 { font-size: 15pt; }
  header, section { display: flex; justify-content: space-between; gap: 24pt; }
  header { color: ${brand.navy}; padding-bottom: 14pt; border-bottom: 2.5pt solid; }
  section { margin: 18pt 0 22pt; align-items: flex-start; }
  table { border-collapse: collapse; }
  th, td { text-align: start; vertical-align: top; padding: 2pt 0; }
  th, .label { color: ${secondary}; font-weight: 400; }
  tr, .totals { break-inside: avoid; page-break-inside: avoid; }
  .end { text-align: end; white-space: nowrap; padding-inline-start: 18pt; font-variant-numeric: tabular-nums; }
  .facts { flex: none; }
  .client { font-size: 12pt; font-weight: 700; }
  .lines { width: 100%; }
  .lines th, .lines td { padding-block: 6pt; border-bottom: 0.75pt solid ${border}; }
  .lines th { font-weight: 700; color: ${brand.navy}; border-bottom-color: ${brand.navy}; }
  .lines th:first-child { width: 100%; }
  .totals { margin-top: 12pt; margin-inline-start: auto; min-width: 45%; }
  .totals tr > * { padding-block: 4pt; }
  .totals .due > * { font-size: 12pt; font-weight: 700; color: ${brand.navy}; border-top: 1.5pt solid; }
  .stamp { display: inline-block; margin-top: 6pt; padding: 1pt 10pt; border: 1.5pt solid; border-radius: 4pt;
    color: ${secondary}; font-weight: 700; text-transform: uppercase; }
  .paid { color: ${good}; }
  .void { color: ${danger}; }
`;

/** An invoice as a page to print, in the app's language. Each typed text keeps its own direction. */
export function invoicePage(invoice: Invoice, orgName: string, format: Format, money: Money) {
  const t = i18n.getFixedT(null, 'books');
  const { number, status, currency, clientEmail, clientPhone } = invoice;
  const language = currentLanguage();
  const fullDate = (date: string) => `${Number(date.slice(8))} ${format.month(monthOf(date))}`;
  const fact = (label: string, value: string, isDue = false) =>
    markup`<tr class="${clsx({ due: isDue })}"><th>${label}</th><td class="end">${value}</td></tr>`;
  const contact = (detail: string | null) =>
    detail !== null && markup`<p><bdi dir="ltr">${detail}</bdi></p>`;

  const isStamped = status === 'draft' || status === 'paid' || status === 'void';
  const lines = invoice.lines.map(
    (line) => markup`<tr>
      <td><bdi>${line.description}</bdi></td>
      <td class="end">${groupDigits(String(line.qty))}</td>
      <td class="end">${formatAmount(line.unitPrice, currency)}</td>
      <td class="end">${formatExact(lineAmount(line), currency)}</td>
    </tr>`,
  );

  return markup`<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${number}</title><style>${style}</style></head>
<body>
  <header>
    <h2><bdi>${orgName}</bdi></h2>
    <div class="end">
      <h1>${t('fields.invoiceId')}</h1>
      <p><bdi>${number}</bdi></p>
      ${isStamped && markup`<p class="${clsx('stamp', status)}">${t(`invoices.status.${status}`)}</p>`}
    </div>
  </header>
  <section>
    <div>
      <p class="label">${t('invoices.billTo')}</p>
      <p class="client"><bdi>${invoice.clientName}</bdi></p>
      ${contact(clientEmail)}${contact(clientPhone)}
    </div>
    <table class="facts">
      ${fact(t('fields.issueDate'), fullDate(invoice.issueDate))}
      ${fact(t('fields.dueDate'), fullDate(invoice.dueDate))}
      ${fact(t('fields.currency'), currency)}
    </table>
  </section>
  <table class="lines">
    <thead><tr>
      <th>${t('fields.description')}</th>
      <th class="end">${t('fields.qty')}</th>
      <th class="end">${t('fields.unitPrice')}</th>
      <th class="end">${t('fields.amount')}</th>
    </tr></thead>
    <tbody>${lines}</tbody>
  </table>
  <table class="totals">
    ${fact(t('invoices.total'), money.show(invoice.total, currency))}
    ${fact(t('invoices.paid'), money.show(invoice.paid, currency))}
    ${fact(t('invoices.balance'), money.show(balanceOf(invoice), currency), true)}
  </table>
</body>
</html>`.source;
}
