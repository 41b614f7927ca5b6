"""A small SDMX service in the ECB's message formats, with generated sample data.

It imports nothing from eurogauge, so that it cannot repeat a mistake of the code that it tests.
"""
