"""Helpers of the development server, the tests and the benchmark. Production uses none of them."""
