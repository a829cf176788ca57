export const exportWords = {
  en: {
    transactionColumns: [
      ...['Date', 'Type', 'Category', 'Note', 'Invoice'],
      ...['Amount', 'Currency', 'Rate to USD', 'Amount in USD'],
    ],
    invoiceColumns: [
      ...['Number', 'Client', 'E-mail', 'Phone', 'Issue date', 'Due date', 'Status'],
      ...['Currency', 'Total', 'Paid', 'Owed'],
    ],
    types: { income: 'Income', expense: 'Expense' },
    statuses: {
      draft: 'Draft',
      sent: 'Sent',
      partially_paid: 'Partially paid',
      overdue: 'Overdue',
      paid: 'Paid',
      void: 'Void',
    },
  },
  ar: {
    transactionColumns: [
      ...['التاريخ', 'النوع', 'الفئة', 'ملاحظة', 'الفاتورة'],
      ...['المبلغ', 'العملة', 'سعر الصرف إلى الدولار', 'المبلغ بالدولار'],
    ],
    invoiceColumns: [
      ...['الرقم', 'العميل', 'البريد', 'الهاتف', 'تاريخ الإصدار', 'تاريخ الاستحقاق', 'الحالة'],
      ...['العملة', 'الإجمالي', 'المدفوع', 'المستحق'],
    ],
    types: { income: 'إيراد', expense: 'مصروف' },
    statuses: {
      draft: 'مسودة',
      sent: 'مرسلة',
      partially_paid: 'مدفوعة جزئيًا',
      overdue: 'متأخرة',
      paid: 'مدفوعة',
      void: 'ملغاة',
    },
  },
};
