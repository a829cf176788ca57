export async function stops(first) {
  const invoice = await first('/invoices');
  return [
    ['transactions', 'Add'],
    ['categories'],
    ['invoices', 'Add'],
    [`invoices/${invoice.id}`],
    ['cash-flow'],
  ];
}
