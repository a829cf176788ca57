/** A company with an accountant, and short ways to fill its books. */
export async function openBooks(server, roles = [], settings = {}) {
  const company = await server.company(['accountant', ...roles], settings);
  const { orgId, accountant } = company;
  const categories = await accountant.list(`/categories?orgId=${orgId}`);
  const category = (name) => categories.find((one) => one.name === name);

  const expense = (fields) => ({
    orgId,
    date: '2027-03-10',
    type: 'expense',
    amount: '10',
    currency: 'USD',
    categoryId: category('Rent').id,
    ...fields,
  });
  const invoice = (fields) => ({
    orgId,
    clientName: 'Example Client',
    currency: 'USD',
    issueDate: '2027-03-01',
    dueDate: '2199-03-31',
    lines: [{ description: 'Shelving', qty: 2, unitPrice: '250' }],
    ...fields,
  });

  return {
    ...company,
    category,
    expense,
    invoice,
    async sentInvoice(fields) {
      const { id } = await accountant.post('/invoices', invoice(fields));
      return accountant.post(`/invoices/${id}/send`);
    },
    pay: (id, amount, fields, headers) =>
      accountant.send(
        'POST',
        `/invoices/${id}/payments`,
        { amount, date: '2027-03-10', ...fields },
        headers,
      ),
    transactions: (filter = '') => accountant.list(`/transactions?orgId=${orgId}&${filter}`),
    cashFlow: (from, to = from) =>
      accountant.list(`/cash-flow?orgId=${orgId}&from=${from}&to=${to}`),
    /** The code with which the API turns a request down. */
    refusal: async (...request) => (await accountant.send(...request)).body.code,
  };
}
