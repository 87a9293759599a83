"""Code that runs in the OCR child process. The API process imports nothing from here."""
