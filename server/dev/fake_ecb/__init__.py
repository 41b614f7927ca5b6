"""A small SDMX service in the ECB's message formats, with generated sample data."""
