export const decimalSeparator: '.' | ',' = (1.5).toLocaleString().includes(',') ? ',' : '.';
