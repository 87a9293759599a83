"""Renders the back panel of a bottle as a JPEG, for tests and benchmarks."""
