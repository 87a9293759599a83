from hypothesis import settings as hypothesis_settings

pytest_plugins = ["tests.fixtures.app", "tests.fixtures.services"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
