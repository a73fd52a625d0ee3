// Stands for a style sheet, which Jest cannot read.
export {};
