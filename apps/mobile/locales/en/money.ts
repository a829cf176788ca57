export const money = {
  files: {
    page: 'Page {{page}} of {{pages}}',
    language: 'Language of the PDF',
    pdfFailed: 'The PDF could not be shared.',
    export: 'Export CSV',
  },
  values: {
    currency: { USD: 'USD', IQD: 'IQD' },
  },
  invalid: {
    not_a_number: 'Enter a number, such as 1,250.',
    negative: 'This cannot be below zero.',
    not_positive: 'This must be above zero.',
    ambiguous_amount: 'This could be read two ways. Write thousands without a dot.',
    whole_units: 'This currency has no decimals.',
    too_many_decimals: 'Use at most {{limit}} decimals.',
    too_many_digits: 'Use at most {{limit}} digits.',
  },
  errors: {
    amount_too_precise: 'An amount in {{currency}} cannot have that many decimals.',
  },
} as const;
