"""Products, checkout, the payment webhook and receipts."""
