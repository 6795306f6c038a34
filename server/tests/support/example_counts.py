from hypothesis import settings


def scale_example_count(factor):
    """Return the active profile's settings with `factor` times as many examples."""
    return settings(max_examples=factor * settings().max_examples)
