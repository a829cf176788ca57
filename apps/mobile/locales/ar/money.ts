export const money = {
  files: {
    page: 'صفحة {{page}} من {{pages}}',
    language: 'لغة ملف PDF',
    pdfFailed: 'تعذّرت مشاركة ملف PDF.',
    export: 'تصدير CSV',
  },
  values: {
    currency: { USD: 'دولار', IQD: 'د.ع' },
  },
  invalid: {
    not_a_number: 'أدخل رقمًا، مثل 1,250.',
    negative: 'لا يمكن أن يقل عن الصفر.',
    not_positive: 'يجب أن يكون أكبر من الصفر.',
    ambiguous_amount: 'يمكن قراءة هذا الرقم بطريقتين. اكتب الآلاف دون نقطة.',
    whole_units: 'هذه العملة بلا كسور.',
    too_many_decimals: 'الحد الأقصى للمنازل العشرية هو {{limit}}.',
    too_many_digits: 'الحد الأقصى لعدد الأرقام هو {{limit}}.',
  },
  errors: {
    amount_too_precise: 'المبلغ بعملة {{currency}} لا يقبل هذا العدد من المنازل العشرية.',
  },
};
