"""Starts and calls a real API and real workers, for the tests and the benchmarks."""
