/** Quantities and money are decimal strings. */
export interface InvoiceLine {
  description: string;
  quantity: string;
  unitPrice: string;
  /** The printed amount, with two decimals. */
  amount: string;
  /** Marks the line that makes `total` equal the form's own total. */
  isAdjustment: boolean;
}

export interface InvoiceAmounts {
  lines: InvoiceLine[];
  /** `total` minus the sum of the printed amounts. */
  roundingAmount: string;
  /** The sum of quantity × unitPrice, rounded half-up to two decimals. */
  total: string;
  taxAmount: string;
  amountDue: string;
}

/** What an invoice says. It is fixed when the number is allocated. */
export interface InvoiceContent extends InvoiceAmounts {
  customerName: string;
  customerAddress: string;
  currency: string;
  taxLabel: string;
  taxRate: string;
  /** `YYYY-MM-DD` in the organisation's time zone. */
  issueDate: string;
  dueDate: string | null;
  paymentNote: string;
}

export interface Invoice extends InvoiceContent {
  /** Null in a preview. */
  number: string | null;
}
